import { useState } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { getValidationError } from '@/lib/schemas';
import { Sheet } from './Sheet';

interface NumberFormProps {
  label: string;
  value: number;
  schema: v.GenericSchema<string, number>;
  inputMode: 'numeric' | 'decimal';
  onSubmit: (value: number) => void;
  onClose: () => void;
}

function NumberForm({ label, value, schema, inputMode, onSubmit, onClose }: NumberFormProps) {
  const [text, setText] = useState(String(value));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitText() {
    setHasSubmitted(true);
    const result = v.safeParse(schema, text);
    if (!result.success) return;
    onSubmit(result.output);
    onClose();
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        error={hasSubmitted ? getValidationError(schema, text) : undefined}
        inputMode={inputMode}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <Button label="Set" onPress={submitText} />
    </>
  );
}

export function NumberInputSheet({
  isOpen,
  title,
  ...formProps
}: NumberFormProps & { isOpen: boolean; title: string }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={formProps.onClose}>
      <NumberForm {...formProps} />
    </Sheet>
  );
}
