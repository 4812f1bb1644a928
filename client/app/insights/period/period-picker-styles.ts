import { createStyles, spacing } from '@/theme';

export const useStyles = createStyles(() => ({
  picker: { gap: spacing.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    // Aligns the arrows with the header's buttons.
    marginHorizontal: -spacing.sm,
  },
  labels: { flex: 1 },
}));
