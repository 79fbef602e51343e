import { View } from 'react-native';
import { classes } from '@/utils/classes';

/** A bar from zero, `share` of the full width long. Its figure always stands beside it in text. */
export function ShareBar({ share, faint }: { share: number; faint?: boolean }) {
  return (
    <View aria-hidden className="h-2 bg-muted">
      <View
        className={classes(
          'h-2 min-w-0.5',
          faint ? 'bg-muted-foreground opacity-60' : 'bg-primary',
        )}
        style={{ width: `${share * 100}%` }}
      />
    </View>
  );
}
