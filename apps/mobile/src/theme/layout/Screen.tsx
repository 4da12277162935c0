import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonBar } from '../controls/ButtonBar';
import { AboveKeyboard, FormScroll } from './keyboard';
import { goBack } from './navigation';
import { Notice } from '../feedback/Notice';
import { RevealingScroll } from './RevealingScroll';
import { useSystemBack } from './use-system-back';
import { BackBar, TitleBar } from './ScreenHeader';
import { columnWidth } from '../look/tokens';
import { useRefreshControl } from '../lists/use-refresh-control';

interface Props {
  title: string;
  /** Beside the title: a few words, or a pill. */
  aside?: ReactNode;
  /** Where Back leads when nothing is behind this screen, what it does instead, or none at all. */
  back?: Href | (() => unknown) | false;
  /** Icon buttons at the top right. */
  tools?: ReactNode;
  /** Buttons fixed at the bottom, the main one last. */
  actions?: ReactNode;
  /** Why the last action failed, shown above the buttons. */
  problem?: string | null;
  /** False when the body is a `List`, which scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

const column = { width: '100%', maxWidth: columnWidth, alignSelf: 'center' } as const;

export function Screen({ back = '/', tools, actions, problem, scroll = true, ...props }: Props) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(props.onRefresh);
  const title = <TitleBar title={props.title} aside={props.aside} tools={!back && tools} />;
  const hasFooter = Boolean(actions) || Boolean(problem);
  useSystemBack(typeof back === 'function' ? back : undefined);

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top + (back ? 4 : 16), paddingBottom: insets.bottom }}
    >
      {back && (
        <BackBar onBack={typeof back === 'function' ? back : () => goBack(back)} tools={tools} />
      )}
      {scroll ? (
        <RevealingScroll
          as={FormScroll}
          contentClassName="grow gap-3 px-4 pb-6"
          style={{ flex: 1 }}
          contentContainerStyle={{ ...column, flexGrow: 1 }}
          refreshControl={refreshControl}
          tabIndex={0}
        >
          {title}
          {props.children}
        </RevealingScroll>
      ) : (
        <View className="flex-1 gap-3 px-4" style={column}>
          {title}
          {props.children}
        </View>
      )}
      {hasFooter && (
        <AboveKeyboard>
          <View className="gap-2 bg-page px-4 pb-4 pt-2" style={column}>
            {problem ? <Notice tone="danger" message={problem} /> : null}
            <ButtonBar>{actions}</ButtonBar>
          </View>
        </AboveKeyboard>
      )}
    </View>
  );
}
