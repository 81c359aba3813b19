import { useDraft } from '../../hooks/useDraft';
import { signUp } from '../../hooks/useSession';
import { signUpSchema } from '../../utils/model/accountSchemas';
import type { ScreenProps } from '../shell/routes';
import { Button } from '../ui/Button';
import { NEW_PASSWORD, TextField } from '../ui/TextField';
import { AuthFrame, EMAIL_INPUT } from './AuthFrame';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const draft = useDraft(signUpSchema, { displayName: '', email: '', password: '' });
  return (
    <AuthFrame
      title="Create account"
      submit={{ label: 'Create account', run: () => draft.submit(signUp), busy: draft.busy }}
      failure={draft.failure}
      alternatives={
        <Button kind="quiet" label="I already have an account" onPress={() => navigation.popTo('SignIn')} />
      }
    >
      <TextField
        label="Name"
        hint="As the others will see it"
        autoComplete="name"
        autoCapitalize="words"
        {...draft.field('displayName')}
      />
      <TextField label="E-mail" {...EMAIL_INPUT} {...draft.field('email')} />
      <TextField label="Password" {...NEW_PASSWORD} {...draft.field('password')} />
    </AuthFrame>
  );
}
