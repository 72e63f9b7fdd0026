// Tamagui's compiler turns styled parts into plain elements with classes, but not under Metro on the
// web. This does so at run time: each set of props is worked out once, and not at every render.
import {
  getSplitStyles,
  insertStyleRules,
  mergeProps,
  type StaticConfig,
  styled as tamaguiStyled,
  type TamaguiComponent,
  type TamaguiComponentState,
} from "@tamagui/core";
import { createElement, type ReactNode } from "react";
import { tamaguiConfig } from "../tamagui-config";

type Props = Record<string, unknown>;

interface PlainElement {
  tag: string;
  attributes: Props;
}

const needsTamagui = /^(on[A-Z]|(asChild|enterStyle|exitStyle|group|theme|transition)$)/;

/** Pressing, focus and the theme's colours are left to CSS. */
function plainElement(config: StaticConfig, given: Props): PlainElement | null {
  const { render, ...props }: Props = mergeProps(config.defaultProps ?? {}, given);
  if (Object.keys(props).some((name) => needsTamagui.test(name))) return null;
  const tag = typeof render === "string" ? render : config.isText ? "span" : "div";
  const state = { unmounted: false, disabled: props.disabled === true } as TamaguiComponentState;
  const { viewProps, rulesToInsert } = getSplitStyles(
    props,
    config,
    tamaguiConfig.themes.light,
    "light",
    state,
    { isAnimated: false, resolveValues: "auto" },
    null,
    undefined,
    null,
    tag,
  )!;
  insertStyleRules(rulesToInsert);
  return { tag, attributes: viewProps };
}

function flattened(Styled: TamaguiComponent): (props: Props) => ReactNode {
  const { staticConfig } = Styled;
  const known = new Map<string, PlainElement | null>();

  function Flattened(props: Props): ReactNode {
    "use no memo";
    const {
      children,
      ref,
      onPress,
      testID,
      "aria-label": label,
      "aria-description": description,
      ...looks
    } = props;
    // As entries, since an undefined prop overrides a default.
    const key = JSON.stringify(Object.entries(looks));
    if (!known.has(key)) known.set(key, plainElement(staticConfig, looks));
    const plain = known.get(key);
    if (!plain) return createElement(Styled, props);
    const own = {
      ref,
      onClick: looks.disabled ? undefined : onPress,
      "data-testid": testID,
      "aria-label": label,
      "aria-description": description,
    };
    return createElement(plain.tag, { ...plain.attributes, ...own }, children as ReactNode);
  }

  return Object.assign(Flattened, { staticConfig });
}

export function styled(...definition: Parameters<typeof tamaguiStyled>): unknown {
  return flattened(tamaguiStyled(...definition));
}
