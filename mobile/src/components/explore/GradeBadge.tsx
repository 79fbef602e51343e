import type { Grade, Size } from '@fruit-auction/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { classes } from '@/utils/classes';
import { exploreHref } from '@/utils/exploreFilters';
import { entryName } from '@/utils/guideWording';

interface GradeBadgeProps {
  fruit: string;
  grade: Grade;
  size?: Size;
  /** Without its icon, for a narrow column. */
  compact?: boolean;
  className?: string;
}

/** Opens the grade guide at this grade and size. It is a button: keep it outside other buttons. */
export function GradeBadge({ fruit, grade, size, compact, className }: GradeBadgeProps) {
  const { t } = useTranslation('explore');
  const label = size ? `${entryName(grade)} · ${entryName(size)}` : entryName(grade);
  const guide = exploreHref('/grade-guide', { fruit, grade: [grade], size: size && [size] });
  return (
    <Pressable
      role="button"
      aria-label={t('guide.open', { label })}
      onPress={() => router.push(guide)}
      className={classes(
        'min-h-11 max-w-full justify-center self-start active:opacity-70',
        className,
      )}
    >
      <Badge
        solid
        icon={compact ? undefined : 'info'}
        label={label}
        tone={grade === 'rejected' ? 'danger' : 'neutral'}
      />
    </Pressable>
  );
}
