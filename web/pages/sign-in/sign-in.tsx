import { sendCodeSchema } from '@dayline/core';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Page } from '@/components/layout/page';
import { useSendCode } from '@/hooks/data/sign-in';
import { useZodForm } from '@/hooks/use-zod-form';
import { CodeForm } from './code-form';
import { EmailField } from './email-field';
import { PromptForm } from './prompt-form';
import { SendCodeError } from './send-code-error';
import { useCodeEmail } from './use-code-email';

export function SignInPage(): ReactNode {
  const { codeEmail, setCodeEmail } = useCodeEmail();
  const {
    register,
    handleSubmit,
    formState: { errors },
  } = useZodForm(sendCodeSchema, {
    email: codeEmail ?? '',
  });
  const sendCode = useSendCode();
  const submitEmail = handleSubmit(({ email }) =>
    sendCode.mutate(email, { onSuccess: () => setCodeEmail(email) }),
  );

  return (
    <Page title="Sign in" backPath="/" isNarrow>
      {codeEmail ? (
        <CodeForm
          email={codeEmail}
          submitLabel="Sign in"
          onSignedIn={() => setCodeEmail(null)}
          onChangeEmail={() => setCodeEmail(null)}
        />
      ) : (
        <PromptForm
          icon={CalendarDays}
          title="See your bookings"
          message="Enter the email you booked with, and we'll send you a code. No password needed."
          onSubmit={() => void submitEmail()}
        >
          <EmailField error={errors.email?.message} {...register('email')} />
          <SendCodeError error={sendCode.error} />
          <Button type="submit" isBusy={sendCode.isPending} requiresNetwork>
            Send code
          </Button>
        </PromptForm>
      )}
    </Page>
  );
}
