import { useIsDemo } from "@football/client/health";
import { showToast } from "@football/ui/toast";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { sharePicture } from "../device/share";
import { CountPending, PICTURE_PIXELS, pictureColors, PictureText, px } from "./picture-parts";

// A badge that takes longer stays as initials.
const BADGE_PATIENCE = 3000;
const DRAWING_TIME = 100;
const FOOT_PIXELS = 100;

/** The height that a picture's content fills, above the app's name. */
export const CONTENT_PIXELS = PICTURE_PIXELS - FOOT_PIXELS;

interface Picture {
  title: string;
  /** Without an extension. */
  fileName: string;
  content: ReactNode;
}

/** Draws the picture out of sight, and shares it once its badges are there. */
function Capture({
  title,
  fileName,
  content,
  onDone,
}: Picture & { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const isDemo = useIsDemo();
  const frame = useRef<View>(null);
  const started = useRef(false);
  const [pending, countPending] = useState(0);

  const share = useEffectEvent(() => {
    if (!frame.current || started.current) return;
    started.current = true;
    void sharePicture(frame.current, { title, fileName, size: PICTURE_PIXELS })
      .then((outcome) => outcome === "downloaded" && showToast(t("picture.downloaded")))
      .catch(() => showToast(t("picture.failed"), { tone: "danger" }))
      .finally(onDone);
  });
  const waiting = pending > 0;
  useEffect(() => {
    const timer = setTimeout(() => share(), waiting ? BADGE_PATIENCE : DRAWING_TIME);
    return () => clearTimeout(timer);
  }, [waiting]);

  return (
    <View aria-hidden style={{ position: "absolute", bottom: 0, left: -4 * PICTURE_PIXELS }}>
      <View
        ref={frame}
        testID="share-card"
        // Android drops a view that only lays out its children, and then cannot capture it.
        collapsable={false}
        style={{ width: px(PICTURE_PIXELS), backgroundColor: pictureColors.navy }}
      >
        <View style={{ height: px(CONTENT_PIXELS) }}>
          <CountPending value={countPending}>{content}</CountPending>
        </View>
        <View
          style={{
            height: px(FOOT_PIXELS),
            justifyContent: "center",
            backgroundColor: pictureColors.navyDeep,
          }}
        >
          <PictureText size={38} weight="bold">
            {isDemo ? `${t("appName")} · ${t("demoData")}` : t("appName")}
          </PictureText>
        </View>
      </View>
    </View>
  );
}

interface Sharing {
  share: () => void;
  busy: boolean;
  /** Draw it beside the button. */
  capture: ReactNode;
}

/** Shares a navy square with this content, the app's name and, in the demo, its mark. */
export function useSharePicture(picture: Picture): Sharing {
  const [busy, setBusy] = useState(false);
  return {
    share: () => setBusy(true),
    busy,
    capture: busy && <Capture {...picture} onDone={() => setBusy(false)} />,
  };
}
