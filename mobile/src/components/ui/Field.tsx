import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useTypeStyle } from '@/hooks/useTypeStyle';
import { classes } from '@/utils/classes';
import { fieldBox, FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Big figures, for an amount or a code. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps) {
  const { label, hideLabel, hint, error, className, leading, trailing, large, ...input } = props;
  const [focused, setFocused] = useState(false);
  const palette = usePalette();
  const { fontFamily } = useTypeStyle(
    large ? 'figureLarge' : 'body',
    input.value || input.placeholder,
  );
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, className }}>
      <View className={fieldBox(error, focused)}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette['muted-foreground']}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className={classes(
            'min-w-0 flex-1 self-stretch py-2 text-foreground web:outline-none',
            input.multiline && 'min-h-24 py-4',
          )}
          // Below 16 px, Safari zooms the page on focus.
          style={{ fontFamily, fontSize: large ? 28 : 16 }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
