import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ListHeading, ListRow } from '@/components/ListRow';
import { SPACING } from '@/constants/tokens';
import { useStoreValue } from '@/hooks/useStores';
import { useTodayMs } from '@/hooks/useTodayMs';
import type { Clip } from '@/lib/recorder/clips';
import { formatClipTotals } from '@/lib/recorder/clipText';
import { ClipRow, MissingClipRow } from './ClipRow';

/** `header` scrolls with the clips, so that both can be reached on a short screen. */
export function ClipList({ header }: { header?: ReactNode }) {
  const { status, clips, totals, missingFileNames, loadFirstPage, loadNextPage } = useStoreValue(
    'clipLibrary',
    (state) => state,
  );
  const todayMs = useTodayMs();
  const listRef = useRef<FlashListRef<Clip>>(null);
  const newestClipId = clips.at(0)?.id;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [newestClipId]);

  if (status === 'loading') return header;
  if (status === 'failed' || clips.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent} alwaysBounceVertical={false}>
        {header}
        {status === 'failed' ? (
          <EmptyState
            title="Couldn’t load your clips"
            message="Nothing has been deleted."
            action={{ label: 'Retry', onPress: loadFirstPage }}
          />
        ) : (
          <EmptyState title="No clips yet" message="Record a passage and listen back." />
        )}
      </ScrollView>
    );
  }

  const heading = <ListHeading title={formatClipTotals(totals)} />;
  return (
    <>
      {!header && heading}
      <FlashList
        ref={listRef}
        data={clips}
        keyExtractor={(clip) => clip.id}
        renderItem={({ item: clip, index }) => (
          <ListRow isFirst={index === 0} isLast={index === clips.length - 1}>
            {missingFileNames.has(clip.fileName) ? (
              <MissingClipRow clip={clip} />
            ) : (
              <ClipRow clip={clip} todayMs={todayMs} />
            )}
          </ListRow>
        )}
        ListHeaderComponent={
          header ? (
            <>
              {header}
              {heading}
            </>
          ) : null
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        // By default a new first row is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  emptyContent: { flexGrow: 1 },
});
