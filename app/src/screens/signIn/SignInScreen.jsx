import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.jsx';
import { FormField } from '../../components/form/FormField.jsx';
import { Segmented } from '../../components/form/Segmented.jsx';
import { SubmitButton } from '../../components/form/SubmitButton.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { t } from '../../i18n/index.js';
import { sizes, space } from '../../theme/index.js';
import { Brand } from './Brand.jsx';
import { useSignInForm } from './useSignInForm.js';

const ROLES = ['participant', 'responder'].map(value => ({
  value,
  label: t(`signIn.roles.${value}`),
}));

// Codes and bibs can hold letters, so a number pad would lock some people out. Android's
// "visible-password" is its Latin keyboard with a row of digits.
const CODE_KEYBOARD = Platform.select({ ios: 'ascii-capable', android: 'visible-password' });
const BIB_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

/** The return key moves to the `next` field, or with none sends the form. */
function SignInField({ form, name, next, ...props }) {
  return (
    <FormField
      form={form}
      name={name}
      label={t(`signIn.${name}`)}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint={next ? 'next' : 'go'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={next ? () => form.setFocus(next) : form.submit}
      inputStyle={styles.entry}
      {...props}
    />
  );
}

const CodeField = props => (
  <SignInField keyboardType={CODE_KEYBOARD} inputStyle={[styles.entry, styles.code]} {...props} />
);

function Problem({ text, code }) {
  const advice = text && t(`signIn.advice.${code}`, { defaultValue: '' });
  return advice ? <Notice title={text} text={advice} /> : <Notice text={text} />;
}

export function SignInScreen({ navigation, route: { params } }) {
  const [role, setRole] = useState('participant');
  const { form, problem, problemCode } = useSignInForm(role);
  const { setValue } = form;

  // The app link can arrive while the screen is already open.
  useEffect(() => {
    if (params?.eventCode) setValue('eventCode', params.eventCode.toUpperCase());
  }, [params, setValue]);

  function handleRoleChange(next) {
    form.clearErrors();
    setRole(next);
  }

  return (
    <Screen tone="dark" maxWidth={sizes.formWidth} style={styles.page}>
      <Brand tagline={t(`signIn.taglines.${role}`)} style={styles.brand} />
      <View style={styles.form}>
        <Segmented
          label={t('signIn.who')}
          options={ROLES}
          value={role}
          onChange={handleRoleChange}
        />
        <CodeField
          form={form}
          name="eventCode"
          next={role === 'participant' ? 'bib' : 'staffCode'}
        />
        {role === 'participant' ? (
          <>
            <SignInField form={form} name="bib" next="name" keyboardType={BIB_KEYBOARD} />
            <SignInField form={form} name="name" autoCapitalize="words" autoComplete="name" />
          </>
        ) : (
          <CodeField form={form} name="staffCode" />
        )}
        <Problem text={problem} code={problemCode} />
        <View style={styles.actions}>
          <SubmitButton form={form} label={t('signIn.submit')} />
          <Button
            kind="plain"
            label={t('signIn.organizer')}
            onPress={() => navigation.navigate('OrganizerSignIn')}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', paddingBottom: space.sm },
  brand: { flexGrow: 1, maxHeight: 320, justifyContent: 'center' },
  // As tall for staff as for participants, so that the toggle stays under the thumb.
  form: { minHeight: 464, gap: space.lg },
  entry: { fontSize: 18, fontWeight: '700' },
  code: { letterSpacing: 4 },
  actions: { gap: space.sm, marginTop: space.sm },
});
