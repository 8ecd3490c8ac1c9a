import type { PhotoSize } from "@townmend/core";
import { Image, type ImageProps, type ImageSource } from "expo-image";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { REFRESH_MS } from "@/constants/config";
import { useOnline } from "@/hooks/use-online";
import { useParts } from "@/hooks/use-parts";
import { themed } from "@/hooks/use-theme";
import { useSession } from "@/stores/session";
import { Icon } from "./Icon";

/** A photo on the server. One that is not on the portal is asked for with the session's token. */
export function useServerPhoto(
  { photoKey, isPublic = true }: { photoKey: string; isPublic?: boolean },
  size: PhotoSize,
): ImageSource {
  const uri = `${useParts().apiUrl}/media/${photoKey}?size=${size}`;
  const token = useSession(({ identity }) => (isPublic ? undefined : identity?.token));
  return useMemo(
    () => ({ uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined }),
    [uri, token],
  );
}

interface Props extends Pick<ImageProps, "contentFit"> {
  source: ImageSource | undefined;
  /** Empty where the text beside the photo says it all. */
  alt: string;
  style: StyleProp<ViewStyle>;
}

export function Photo({ source, alt, contentFit, style }: Props): ReactNode {
  const styles = useStyles();
  // A change of photo or of connection is worth another try.
  const attempt = `${source?.uri} ${Boolean(source?.headers)} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  // A download can fail on a weak signal without a connectivity change, so it is also retried on a timer.
  useEffect(() => {
    if (failedAttempt === undefined) return;
    const retryTimer = setTimeout(() => setFailedAttempt(undefined), REFRESH_MS.lists);
    return () => clearTimeout(retryTimer);
  }, [failedAttempt]);

  return (
    <View style={[styles.frame, style]}>
      {failedAttempt === attempt ? (
        <Icon name="hide-image" color="muted" />
      ) : (
        <Image
          source={source}
          accessibilityLabel={alt}
          accessible={alt !== ""}
          contentFit={contentFit}
          // The image library's own caches never ask again, and would show a photo taken down.
          cachePolicy="none"
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.line,
  },
}));
