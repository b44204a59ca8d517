import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useRef, type ReactNode } from 'react';
import { Button, Sheet } from '../../../src/components/ui';
import type { DateTimePickerProps } from '../../../src/platform/PlatformComponents';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { padding: 12, fontSize: 17 };

export function DateTimePicker({
  isOpen,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    const text = inputRef.current?.value;
    onConfirm(text ? parse(text, INPUT_FORMATS[mode], value) : value);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`System ${mode} picker`}
      onClose={onCancel}
      footer={<Button label="Confirm" onPress={confirmValue} />}
    >
      <input
        ref={inputRef}
        aria-label="Picker value"
        type={mode}
        defaultValue={format(value, INPUT_FORMATS[mode])}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
