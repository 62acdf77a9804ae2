/** A modal picker in Singapore time. It is open while mounted, and calls one callback to close. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}
