import { type ComponentType, createContext, type Ref, use, useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, View } from 'react-native';

/** Leaves the field's label, and a little of what is above it, in sight. */
const ROOM_ABOVE = 56;

interface Sought {
  view: View;
  focus?: () => void;
}

const Reveal = createContext<(sought: Sought) => void>(({ focus }) => focus?.());

/** Asks to be brought into view. Of all who ask at once, the topmost is. */
export const useReveal = () => use(Reveal);

function topOf(view: View, content: View) {
  return new Promise<number>((resolve) =>
    view.measureLayout(
      content,
      (_, top) => resolve(top),
      () => resolve(Infinity),
    ),
  );
}

interface Props extends ScrollViewProps {
  as: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView> }>;
  contentClassName: string;
}

/** Scrolls a field to its top, where neither the buttons nor the keyboard can cover it. */
export function RevealingScroll({ as: Scroll, contentClassName, children, ...props }: Props) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  const [reveal] = useState(() => {
    const asking: Sought[] = [];

    async function revealTopmost() {
      const [all, within] = [asking.splice(0), content.current];
      if (!within) return;
      const tops = await Promise.all(all.map(({ view }) => topOf(view, within)));
      const top = Math.min(...tops);
      if (top === Infinity) return;
      all[tops.indexOf(top)]?.focus?.();
      scroll.current?.scrollTo({ y: Math.max(0, top - ROOM_ABOVE) });
    }

    return (sought: Sought) => {
      if (asking.push(sought) === 1) requestAnimationFrame(() => void revealTopmost());
    };
  });

  return (
    <Scroll ref={scroll} keyboardShouldPersistTaps="handled" {...props}>
      <View ref={content} collapsable={false} className={contentClassName}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </Scroll>
  );
}
