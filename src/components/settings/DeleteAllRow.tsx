import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRowText } from '@/components/ListRow';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';

interface DeleteAllRowProps extends Pick<TouchableProps, 'label' | 'isDisabled' | 'onPress'> {
  description: string;
}

export function DeleteAllRow({ description, ...touchableProps }: DeleteAllRowProps) {
  return (
    <Touchable hint={description} style={styles.row} {...touchableProps}>
      <ListRowText title={touchableProps.label} titleColor="danger" subtitle={description} />
      <Icon icon={Trash} color="danger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
