import { useState } from 'react';

import { Button, IconTile, ListCard, ListRow, TextField } from '@/lib/components/ui';

const SUBJECTS = ['test-account-1', 'test-account-2'];

/** Stands in for the provider's sign-in page. */
export function AccountPicker({ onPick }: { onPick: (subject: string) => void }) {
  const [text, setText] = useState('');
  const typedSubject = text.trim().toLowerCase();

  return (
    <>
      <ListCard>
        {SUBJECTS.map((subject) => (
          <ListRow
            key={subject}
            title={subject}
            leading={<IconTile icon="account-outline" />}
            onPress={() => onPick(subject)}
          />
        ))}
      </ListCard>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        label="Another account"
        placeholder="Any name"
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Use this account"
        disabled={!typedSubject}
        onPress={() => onPick(typedSubject)}
      />
    </>
  );
}
