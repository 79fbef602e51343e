import type { Grade, Size } from '@fruit-auction/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { classes } from '@/utils/classes';
import { exploreHref } from '@/utils/exploreFilters';

interface GradeBadgeProps {
  fruit: string;
  grade: Grade;
  size?: Size;
  className?: string;
}

/** Opens the grade guide at this grade and size. It is a button: keep it outside other buttons. */
export function GradeBadge({ fruit, grade, size, className }: GradeBadgeProps) {
  const { t } = useTranslation(['explore', 'common']);
  const gradeName = grade === 'rejected' ? t('rejected') : t('common:gradeNamed', { grade });
  const label = size ? `${gradeName} · ${t('common:sizeNamed', { size })}` : gradeName;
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
      <Badge solid icon="info" label={label} tone={grade === 'rejected' ? 'danger' : 'neutral'} />
    </Pressable>
  );
}
