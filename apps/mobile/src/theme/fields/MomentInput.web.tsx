import { useState } from 'react';
import { useColours, useActiveSkin } from '../look/skin';
import { fonts, radii } from '../look/tokens';
import type { MomentProps } from './choice';
import { MomentBox } from './MomentBox';

/** The browser's own input lies unseen over the words, and shows itself only for typing. */
export function MomentInput(props: MomentProps) {
  const [typing, setTyping] = useState(false);
  const colours = useColours();
  return (
    <MomentBox {...props}>
      <input
        type={props.mode}
        max={props.mode === 'date' ? '9999-12-31' : undefined}
        aria-label={props.label}
        aria-invalid={props.invalid}
        disabled={props.disabled}
        value={props.value}
        onChange={(event) => props.onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          padding: '0 12px 0 16px',
          opacity: typing ? 1 : 0,
          outline: 'none',
          cursor: 'pointer',
          borderRadius: radii.field,
          fontFamily: fonts.regular,
          color: colours.ink,
          background: colours.card,
          colorScheme: useActiveSkin(),
        }}
      />
    </MomentBox>
  );
}
