import { routes } from '@lanterne/shared/api';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { FormField } from '../../components/form/FormField.jsx';
import { SubmitButton } from '../../components/form/SubmitButton.jsx';
import { useCheckedForm } from '../../components/form/useCheckedForm.js';
import { Heading } from '../../components/Heading.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { useIsWide } from '../../components/useIsWide.js';
import { useRuntime } from '../../data/runtimeHooks.js';
import { useSignInAdminMutation } from '../../data/signInApi.js';
import { t } from '../../i18n/index.js';
import { sizes, space } from '../../theme/index.js';
import { Brand } from './Brand.jsx';
import { FrontPoster } from './FrontPoster.jsx';

const WIDEST_PAGE = 1600;

/** At HQ it is drawn outside the navigator, so there is no `navigation` and no way back. */
export function OrganizerSignInScreen({ navigation }) {
  const { session } = useRuntime();
  const isWide = useIsWide();
  const [signIn] = useSignInAdminMutation();
  const form = useCheckedForm({
    schema: routes.signInAdmin.body,
    defaultValues: { email: '', password: '' },
    onSubmit: async login => session.set({ role: 'admin', ...(await signIn(login).unwrap()) }),
  });

  return (
    <Screen
      tone="dark"
      maxWidth={isWide ? WIDEST_PAGE : sizes.formWidth}
      style={isWide && styles.columns}
    >
      {navigation && (
        <Button
          isIconOnly
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          style={styles.back}
        />
      )}
      <View style={[styles.form, isWide ? styles.beside : styles.alone]}>
        <Brand tagline={t('signIn.taglines.admin')} style={styles.brand} />
        <Heading variant="heading" title={t('signIn.organizer')} />
        <FormField
          form={form}
          name="email"
          label={t('signIn.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="username"
          autoCorrect={false}
          autoFocus={isWide}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          form={form}
          name="password"
          label={t('signIn.password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <Notice text={form.problem} />
        <SubmitButton form={form} label={t('signIn.submit')} style={styles.submit} />
        <Text variant="small" color="muted">
          {t('signIn.forgotten')}
        </Text>
      </View>
      {isWide && <FrontPoster />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.section },
  back: { alignSelf: 'flex-start' },
  form: { justifyContent: 'center', gap: space.lg },
  alone: { flexGrow: 1 },
  beside: { width: 460, paddingHorizontal: space.page },
  brand: { marginBottom: space.lg },
  submit: { marginVertical: space.sm },
});
