import { render, screen, userEvent } from '@testing-library/react-native';
import { Pressable, TextInput } from 'react-native';
import { z } from 'zod';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { ScrollToViewContext } from '../layout/scroll-content';
import { TextField } from './text-field';

function NameForm() {
  const form = useZodForm(z.object({ name: z.string().min(1) }), { name: '' });
  return (
    <>
      <TextField control={form.control} name="name" label="Name" />
      <Pressable role="button" onPress={() => submitForm(form, () => {})} />
    </>
  );
}

it('focuses and scrolls to an invalid field on submit', async () => {
  const scrollToView = jest.fn();
  render(
    <ScrollToViewContext value={scrollToView}>
      <NameForm />
    </ScrollToViewContext>,
  );

  await userEvent.press(screen.getByRole('button'));

  expect(TextInput.prototype.focus).toHaveBeenCalled();
  expect(scrollToView).toHaveBeenCalled();
});
