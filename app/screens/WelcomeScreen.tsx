import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '@/app/navigation/routes';
import { BrandMark } from '@/components/account/BrandMark';
import { SignInForm } from '@/components/account/SignInForm';
import { DEFAULT_SIGN_UP_VALUES, SignUpForm } from '@/components/account/SignUpForm';
import { FormScroll } from '@/components/ui/FormScroll';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { applyAlpha, gradients, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

type Mode = 'signIn' | 'signUp';

const MODE_OPTIONS = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'signUp', label: 'Sign up' },
] as const;

const BACKDROP_COLORS = [
  applyAlpha(gradients.primary[1], 0.2),
  applyAlpha(gradients.primary[1], 0),
] as const;

export function WelcomeScreen({ navigation, route }: RootScreenProps<'Welcome'>): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<Mode>('signIn');
  // The screen owns both forms, so switching between them keeps what was typed.
  const signInForm = useForm({ defaultValues: { email: '', password: '' } });
  const signUpForm = useForm({ defaultValues: DEFAULT_SIGN_UP_VALUES });
  const { reset: resetSignInForm } = signInForm;

  useEffect(() => {
    if (route.params) {
      resetSignInForm({ email: route.params.email, password: '' });
    }
  }, [route.params, resetSignInForm]);

  function changeMode(nextMode: Mode): void {
    const email = mode === 'signIn' ? signInForm.getValues('email') : signUpForm.getValues('email');
    signInForm.setValue('email', email);
    signUpForm.setValue('email', email);
    signInForm.clearErrors();
    signUpForm.clearErrors();
    setMode(nextMode);
  }

  return (
    <Screen>
      {isFocused && scheme === 'light' && <StatusBar style="dark" />}
      <LinearGradient colors={BACKDROP_COLORS} style={styles.backdrop} />
      <View style={{ height: insets.top }} />
      <FormScroll contentStyle={styles.content}>
        <BrandMark />
        <SegmentedControl
          label="Account"
          options={MODE_OPTIONS}
          value={mode}
          onChange={changeMode}
        />
        {mode === 'signIn' ? (
          <SignInForm
            form={signInForm}
            onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
          />
        ) : (
          <SignUpForm form={signUpForm} />
        )}
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: 320 },
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
});
