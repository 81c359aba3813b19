import { mdiEmailCheckOutline, mdiEmailFastOutline, mdiLockOutline } from '@mdi/js';
import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { usePreference } from '../../hooks/usePreference';
import { requestMagicLink, signIn, useLockedEmail, useOnline } from '../../hooks/useSession';
import { magicLinkSchema, signInSchema } from '../../utils/model/accountSchemas';
import { parseInput } from '../../utils/model/parseInput';
import type { ScreenProps } from '../shell/routes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Line } from '../ui/layout';
import { TextField } from '../ui/TextField';
import { AuthFrame, EMAIL_INPUT } from './AuthFrame';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const lockedEmail = useLockedEmail();
  const online = useOnline();
  const sendsMail = usePreference('serverInfo')?.sendsMail !== false;
  // A link needs only the address, so the password is checked when it is used.
  const draft = useDraft(magicLinkSchema, { email: lockedEmail ?? '', password: '' });
  const [sentTo, setSentTo] = useState<string>();

  const askForLink = (resetPassword: boolean) =>
    draft.submit(async ({ email }) => {
      await requestMagicLink({ email, resetPassword });
      setSentTo(email);
    });
  const submit = () => draft.submit((values) => signIn(parseInput(signInSchema, values)));
  const whereItWent = sendsMail
    ? `We sent a link to ${sentTo}. It works once, for 15 minutes.`
    : `This server sends no mail, so the link for ${sentTo} is printed on its console. Ask whoever runs it.`;

  return (
    <AuthFrame
      title="Sign in"
      submit={{ label: 'Sign in', run: submit, busy: draft.busy }}
      failure={draft.failure}
      alternatives={
        <>
          <Button
            icon={mdiEmailFastOutline}
            label="E-mail me a sign-in link"
            onPress={() => askForLink(false)}
            disabled={!online}
          />
          {sentTo && <Banner mood="accent" icon={mdiEmailCheckOutline} text={whereItWent} />}
          <Line
            wrap
            gap={0}
            style={{ justifyContent: 'space-between', marginHorizontal: -12, marginBottom: -8 }}
          >
            <Button
              kind="quiet"
              label="Forgot password?"
              onPress={() => askForLink(true)}
              disabled={!online}
            />
            <Button kind="quiet" label="Create account" onPress={() => navigation.navigate('SignUp')} />
          </Line>
        </>
      }
    >
      {lockedEmail && (
        <Banner
          icon={mdiLockOutline}
          text={`You were signed out. Sign in as ${lockedEmail} to get your book and anything unsent back.`}
        />
      )}
      <TextField label="E-mail" {...EMAIL_INPUT} {...draft.field('email')} />
      <TextField
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        {...draft.field('password')}
      />
    </AuthFrame>
  );
}
