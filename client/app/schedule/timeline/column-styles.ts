import { createStyles } from '@/theme';

export const useStyles = createStyles((colors) => ({
  columns: { flexDirection: 'row' },
  background: { flex: 1 },
  divider: { flex: 1, width: 1, backgroundColor: colors.border, opacity: 0.7 },
  frame: { position: 'absolute' },
  nowLine: {
    position: 'absolute',
    width: '100%',
    height: 1.5,
    marginTop: -0.75,
    backgroundColor: colors.alert,
    pointerEvents: 'none',
  },
}));
