import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { FormTextField } from '../forms/FormTextField';
import { Button, FormScrollView, Screen } from '../ui';

export function SignInScreen(): ReactElement {
  const { signIn } = useActions();
  const runAction = useRunAction();
  const { control, handleSubmit } = useForm({ defaultValues: { email: '', password: '' } });
  const submit = handleSubmit((values) => runAction(() => signIn(values)));
  return (
    <Screen title="Sign in">
      <FormScrollView>
        <FormTextField control={control} name="email" label="Email" />
        <FormTextField control={control} name="password" label="Password" isPassword />
        <Button label="Sign in" onPress={submit} />
      </FormScrollView>
    </Screen>
  );
}
