import { useState } from 'react';
import { useApp } from '@/components/AppContext';
import { Dialog, TextField } from '@/components/ui';
import { haptics } from '@/lib/device/haptics';
import { MAX_QUEST_NAME, questNameSchema, type Quest } from '@/lib/quest/types';

export function SaveDialog({ quest, onClose }: { quest: Quest; onClose: () => void }) {
  const { quests } = useApp();
  const [name, setName] = useState(quest.name);
  const [error, setError] = useState<string>();

  async function save() {
    const checked = questNameSchema.safeParse(name);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    if (!(await quests.save(quest.id, checked.data)))
      return setError('Not saved. Free some space and try again.');
    haptics.success();
    onClose();
  }

  return (
    <Dialog
      visible
      title="Name this Quest"
      action={{ label: 'Save', onPress: () => void save() }}
      onClose={onClose}
    >
      <TextField
        label="Quest name"
        value={name}
        error={error}
        hint={`${name.trim().length} of ${MAX_QUEST_NAME}`}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
