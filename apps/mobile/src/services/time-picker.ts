export type TimePickerProps = {
  /** For screen readers. The caller shows the visible label. */
  label: string;
  mode: 'time' | 'datetime';
  at: number;
  onChange: (at: number) => void;
};
