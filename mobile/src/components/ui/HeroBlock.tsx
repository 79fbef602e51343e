import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';
import { useScheme } from '@/hooks/usePalette';
import { SchemeScope } from './SchemeScope';

interface HeroBlockProps extends PropsWithChildren {
  onPress: () => void;
  testID?: string;
}

/** The screen's one inverted block. Whatever is put inside takes the opposite colours by itself. */
export function HeroBlock({ onPress, testID, children }: HeroBlockProps) {
  const opposite = useScheme() === 'dark' ? 'light' : 'dark';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      testID={testID}
      className="grow bg-primary active:opacity-80"
    >
      <SchemeScope scheme={opposite} className="gap-1 p-gutter">
        {children}
      </SchemeScope>
    </Pressable>
  );
}
