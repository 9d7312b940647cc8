import { formatDate, type DateStyle } from '../../lib/format/dates';
import { useServices } from '../app/runtimeContext';

export type FormatDate = (value: string, style: DateStyle) => string;

export function useFormatDate(): FormatDate {
  const { locale, getTime } = useServices();
  return (value, style) => formatDate(value, style, locale, new Date(getTime()));
}
