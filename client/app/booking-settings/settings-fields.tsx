import { isWindowEmpty, type BookingSettings } from '@dayline/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useFormatter } from '@/hooks/use-formatter';
import {
  describeConfirmMode,
  describeCutoff,
  describeNotePrompt,
  describeSlotStep,
  describeWindow,
} from './describe-settings';
import { NotePromptField } from './note-prompt-field';
import { SettingCard } from './setting-card';
import {
  CONFIRM_MODE_OPTIONS,
  listAdvanceOptions,
  listCutoffOptions,
  listLeadTimeOptions,
  SLOT_STEP_OPTIONS,
} from './setting-options';
import { SettingRow } from './setting-row';
import type { SettingsControl } from './settings-form-schema';

interface SettingsFieldsProps {
  control: SettingsControl;
  storedSettings: BookingSettings;
}

export function SettingsFields({
  control,
  storedSettings,
}: SettingsFieldsProps): ReactNode {
  const formatter = useFormatter();
  const values = { ...storedSettings, ...useWatch({ control }) };
  return (
    <>
      <SettingCard
        effect={describeWindow(values)}
        isInvalid={isWindowEmpty(values)}
      >
        <SettingRow
          control={control}
          name="leadTimeMin"
          label="Notice to book"
          question="How much notice do you need?"
          icon="clock"
          tone="warning"
          options={listLeadTimeOptions(storedSettings.leadTimeMin)}
        />
        <SettingRow
          control={control}
          name="advanceDays"
          label="How far ahead"
          question="How far ahead can customers book?"
          icon="calendar"
          tone="blue"
          options={listAdvanceOptions(storedSettings.advanceDays)}
        />
      </SettingCard>
      <SettingCard effect={describeSlotStep(values, formatter)}>
        <SettingRow
          control={control}
          name="slotStepMin"
          label="Start times"
          question="How often can a booking start?"
          icon="grid"
          tone="violet"
          options={SLOT_STEP_OPTIONS}
        />
      </SettingCard>
      <SettingCard effect={describeConfirmMode(values)}>
        <SettingRow
          control={control}
          name="confirmMode"
          label="Confirmation"
          question="How are bookings confirmed?"
          icon="check"
          tone="primary"
          options={CONFIRM_MODE_OPTIONS}
        />
      </SettingCard>
      <SettingCard effect={describeCutoff(values)}>
        <SettingRow
          control={control}
          name="cancelCutoffHours"
          label="Notice to cancel"
          question="How much notice to cancel?"
          icon="x-circle"
          tone="pink"
          options={listCutoffOptions(storedSettings.cancelCutoffHours)}
        />
      </SettingCard>
      <SettingCard effect={describeNotePrompt(values)}>
        <NotePromptField control={control} />
      </SettingCard>
    </>
  );
}
