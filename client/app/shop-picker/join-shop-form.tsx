import {
  enterCodeSchema,
  GENERATED_CODE_LENGTH,
  nameSchema,
  type ApiError,
  type User,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { TextField } from '@/components/forms/text-field';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useJoinShop } from '@/hooks/data/invites';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { describeError } from '@/services/error-messages';
import { extractInviteCode } from '../team/invites/invite-text';
import { useStyles } from './join-shop-form-styles';
import { UserNameField } from './user-name-field';

const formSchema = enterCodeSchema.extend({ displayName: nameSchema });

interface JoinShopFormProps {
  header: ReactNode;
  user: User;
}

export function JoinShopForm({ header, user }: JoinShopFormProps): ReactNode {
  const styles = useStyles();
  // Kept from the first render: the field stays if the name is saved and the code is refused.
  const [asksForName] = useState(user.displayName === '');
  const joinShop = useJoinShop();
  const form = useZodForm(formSchema, {
    displayName: user.displayName,
    code: '',
  });
  const { isDirty, isSubmitted } = form.formState;
  useDiscardGuard(isDirty);

  function changeCode(text: string): void {
    form.setValue('code', extractInviteCode(text), {
      shouldDirty: true,
      shouldValidate: isSubmitted,
    });
  }

  function showCodeError(error: ApiError): void {
    const message = describeError(error);
    form.setError('code', { message }, { shouldFocus: true });
  }

  function submitCode(): void {
    submitForm(form, ({ code, displayName }) =>
      joinShop.save(
        { code, displayName: asksForName ? displayName : undefined },
        {
          onRefusal: {
            invalid_code: showCodeError,
            already_member: showCodeError,
            rate_limited: showCodeError,
          },
          onRetry: submitCode,
          failureMessage: "Couldn't join the shop.",
        },
      ),
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Join shop"
          requiresNetwork
          isLoading={joinShop.isSaving}
          onPress={submitCode}
        />
      }
    >
      <ScrollContent isForm>
        <View style={styles.intro}>
          <IconCircle icon="users" size={56} />
          <Text variant="title" role="heading" isDense style={styles.title}>
            Join your team
          </Text>
          <Text variant="detail">
            Ask the shop's owner or manager for a code.
          </Text>
        </View>
        {asksForName && (
          <UserNameField control={form.control} name="displayName" />
        )}
        <TextField
          control={form.control}
          name="code"
          label="Invite code"
          hint={`${GENERATED_CODE_LENGTH} letters and numbers. You can paste the whole message.`}
          autoFocus={!asksForName}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={changeCode}
          onSubmitEditing={submitCode}
        />
      </ScrollContent>
    </Screen>
  );
}
