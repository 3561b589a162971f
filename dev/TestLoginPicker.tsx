import { useEffect, useState } from 'react';
import { Button, Modal, StyleSheet, Text, TextInput, View } from 'react-native';

import type { TestIdentity } from './testIdentity';
import { testLogins, type TestLogin } from './testLogins';

/** Takes the place of Google's account chooser. */
export function TestLoginPicker({ identity }: { identity: TestIdentity }) {
  const [request, setRequest] = useState<{ onSelect: (login: TestLogin | null) => void }>();
  useEffect(() => identity.attachPicker((onSelect) => setRequest({ onSelect })), [identity]);
  if (!request) return null;

  const selectLogin = (login: TestLogin | null) => {
    setRequest(undefined);
    request.onSelect(login);
  };

  return (
    <Modal transparent onRequestClose={() => selectLogin(null)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <Text style={styles.title}>Choose a test login</Text>
          {Object.values(testLogins).map((login) => (
            <Button
              key={login.subject}
              title={login.name}
              color="#0E6B93"
              onPress={() => selectLogin(login)}
            />
          ))}
          <TextInput
            aria-label="Other subject"
            placeholder="Other subject, then Enter"
            autoCapitalize="none"
            style={styles.input}
            onSubmitEditing={({ nativeEvent: { text } }) =>
              selectLogin({ subject: text, name: text })
            }
          />
          <Button title="Cancel" color="#4F6885" onPress={() => selectLogin(null)} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: 32, backgroundColor: '#00000088' },
  dialog: { gap: 12, padding: 24, borderRadius: 24, backgroundColor: 'white' },
  title: { fontSize: 20, fontWeight: '600', color: '#0C2547' },
  input: { padding: 10, borderWidth: 1, borderRadius: 4, borderColor: '#6D849E', color: 'black' },
});
