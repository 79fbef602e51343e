import { View } from 'react-native';
import { Bone, Skeleton } from '@/components/ui/Skeleton';

export function RowsSkeleton({ rows = 6, photo = false }: { rows?: number; photo?: boolean }) {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          className="flex-row items-center gap-3 border-b border-border px-gutter py-4"
        >
          {photo && <Bone className="h-16 w-16" />}
          <View className="flex-1 gap-2">
            <Bone className="h-5 w-3/4" />
            <Bone className="h-4 w-1/2" />
          </View>
          <Bone className="h-5 w-20" />
        </View>
      ))}
    </Skeleton>
  );
}
