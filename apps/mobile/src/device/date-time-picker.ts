/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  /** The IANA time zone in which the date and time are shown. */
  timezone: string;
  /** A timestamp. In `date` mode the selected timestamp keeps its time of day. */
  value: string;
  onSelect(timestamp: string): void;
  /** Also called before `onSelect`. */
  onClose(): void;
}
