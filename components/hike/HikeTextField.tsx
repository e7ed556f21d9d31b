import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { TextField } from '@/components/ui';
import { NOTES_LIMIT, notesSchema, TITLE_LIMIT, titleSchema, type Hike } from '@/lib/hike/types';

const FIELDS = {
  title: { schema: titleSchema, input: { label: 'Title', maxLength: TITLE_LIMIT, selectTextOnFocus: true } },
  notes: { schema: notesSchema, input: { label: 'Notes', maxLength: NOTES_LIMIT, multiline: true } },
};

/** Saves as the user types, so that leaving the screen loses nothing. */
export function HikeTextField({ hike, field }: { hike: Hike; field: keyof typeof FIELDS }) {
  const { hikes } = useApp();
  const { schema, input } = FIELDS[field];
  const [text, setText] = useState(hike[field]);
  const [hasFailed, setHasFailed] = useState(false);

  function change(next: string) {
    setText(next);
    if (!schema.safeParse(next).success) return;
    hikes.edit(hike.id, { [field]: next }).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }

  const problem = schema.safeParse(text).error?.issues[0]?.message;
  const error = problem ?? (hasFailed ? 'This change is not saved yet. Free some storage.' : null);
  return (
    <TextField
      {...input}
      value={text}
      onChangeText={change}
      error={error}
      hint={`${text.length} of ${input.maxLength}`}
    />
  );
}
