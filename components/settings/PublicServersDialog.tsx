import { useState } from 'react';
import { Linking, View } from 'react-native';

import { Dialog, Icon, Tappable, TextField, themedStyles, Type } from '@/components/ui';
import publicServers from '@/lib/places/publicServers.json';
import { publicServersFor } from '@/lib/places/servers';
import type { Servers } from '@/lib/places/types';

interface PublicServersDialogProps {
  visible: boolean;
  onAccept: (servers: Servers) => void;
  onClose: () => void;
}

function Policy({ title, policy, policyUrl }: (typeof publicServers.servers)[number]) {
  const styles = useStyles();
  const [showsAddress, setShowsAddress] = useState(false);
  const open = () => void Linking.openURL(policyUrl).catch(() => setShowsAddress(true));
  return (
    <Tappable role="link" onPress={open} style={styles.policy}>
      <View style={styles.words}>
        <Type variant="asideBold" color="clayInk">
          {title} policy
        </Type>
        <Type variant="caption" color="inkSoft">
          {showsAddress ? `${policy} Read it at ${policyUrl}` : policy}
        </Type>
      </View>
      <Icon name="open-outline" size={16} color="clayInk" />
    </Tappable>
  );
}

export function PublicServersDialog({ visible, onAccept, onClose }: PublicServersDialogProps) {
  const [email, setEmail] = useState('');
  const [showsError, setShowsError] = useState(false);
  const servers = publicServersFor(email);
  return (
    <Dialog
      visible={visible}
      title="Use the public servers?"
      message={publicServers.notice}
      action={{
        label: 'Accept the policies',
        onPress: () => (servers ? onAccept(servers) : setShowsError(true)),
      }}
      onClose={onClose}
    >
      {publicServers.servers.map((server) => (
        <Policy key={server.name} {...server} />
      ))}
      <TextField
        label="Your email address"
        hint="The servers receive it, so that their operators can reach you. They also receive the points, areas and text that you search."
        error={showsError && !servers ? 'Enter an email address' : null}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={email}
        onChangeText={setEmail}
      />
    </Dialog>
  );
}

const useStyles = themedStyles(({ space, size }) => ({
  policy: { minHeight: size.button, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
}));
