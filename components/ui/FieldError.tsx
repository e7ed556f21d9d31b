import { Type } from './Type';

export function FieldError({ error }: { error: string | null | undefined }) {
  if (!error) return null;
  return (
    <Type variant="caption" color="alarmInk" role="alert">
      {error}
    </Type>
  );
}
