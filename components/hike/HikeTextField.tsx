import { useState } from 'react';

import { useApp } from '@/components/AppContext';
import { TextField } from '@/components/ui';
import { NOTES_LIMIT, notesSchema, TITLE_LIMIT, titleSchema, type Hike } from '@/lib/hike/types';
import { succeeds } from '@/lib/storage/records';

const FIELDS = {
  title: { schema: titleSchema, input: { label: 'Title', maxLength: TITLE_LIMIT, selectTextOnFocus: true } },
  // iOS scrolls the page to keep the caret in view only if the field does not scroll by itself.
  notes: {
    schema: notesSchema,
    input: { label: 'Notes', maxLength: NOTES_LIMIT, multiline: true, scrollEnabled: false },
  },
};

/** Saves as the user types, so that leaving the screen loses nothing. */
export function HikeTextField({ hike, field }: { hike: Hike; field: keyof typeof FIELDS }) {
  const { hikes } = useApp();
  const { schema, input } = FIELDS[field];
  const [text, setText] = useState(hike[field]);
  const [beforeEditing, setBeforeEditing] = useState(hike[field]);
  const [hasFailed, setHasFailed] = useState(false);

  async function change(next: string) {
    setText(next);
    // An emptied title goes back to what it was, not to the last letter that was left of it.
    const value = schema.safeParse(next).success ? next : beforeEditing;
    setHasFailed(!(await succeeds(hikes.edit(hike.id, { [field]: value }))));
  }

  const problem = schema.safeParse(text).error?.issues[0]?.message;
  return (
    <TextField
      {...input}
      value={text}
      onChangeText={(next) => void change(next)}
      onFocus={() => setBeforeEditing(hike[field])}
      onBlur={() => hasFailed && void change(text)}
      error={problem ?? (hasFailed ? 'This change was not saved. Free some storage, then try again.' : null)}
      hint={`${text.length} of ${input.maxLength}`}
    />
  );
}
