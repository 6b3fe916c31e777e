import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

export function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [{ step, email }, setState] = useState<{ step: 'email' | 'code'; email: string }>({ step: 'email', email: '' });

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {step === 'email' ? (
        <EmailForm
          initialEmail={email}
          onCodeSent={(submittedEmail) => {
            setState({ step: 'code', email: submittedEmail });
          }}
        />
      ) : (
        <CodeForm
          email={email}
          onCancel={() => {
            setState({ step: 'email', email });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
