import type { Report } from "@townmend/core";
import type { ImageSource } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Photo, useServerPhoto } from "@/components/ui/Photo";
import { statusTag, Tag, type TagProps } from "@/components/ui/Tag";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS } from "@/constants/theme";
import { REPORT } from "@/constants/wording/report";
import { themed } from "@/hooks/use-theme";
import { Lightbox } from "./Lightbox";

interface Props {
  source: ImageSource | undefined;
  category: string;
  status: TagProps;
  /** Width divided by height. */
  aspectRatio?: number;
}

/** A taller photo is letterboxed, so that the note and the map stay near the top. */
const MIN_ASPECT_RATIO = 1.1;

/** The photo at the top of a report, with its status on it. A tap enlarges it. */
export function HeadPhoto({ source, category, status, aspectRatio = 4 / 3 }: Props): ReactNode {
  const styles = useStyles();
  const [enlarged, setEnlarged] = useState(false);
  const alt = REPORT.photo(category);
  return (
    <View>
      <Touchable label={REPORT.enlarge} onPress={() => setEnlarged(true)}>
        <Photo
          source={source}
          alt={alt}
          contentFit="contain"
          style={[styles.photo, { aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO) }]}
        />
        <View style={[styles.plate, styles.lens]}>
          <Icon name="zoom-in" size={20} />
        </View>
      </Touchable>
      <View role="status" style={[styles.plate, styles.status]}>
        <Tag {...status} />
      </View>
      {enlarged && <Lightbox source={source} alt={alt} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

export function ReportPhoto({ report }: { report: Report }): ReactNode {
  return (
    <HeadPhoto
      source={useServerPhoto(report, "full")}
      category={report.category.name}
      status={statusTag(report.status)}
      aspectRatio={report.photoWidth / report.photoHeight}
    />
  );
}

const useStyles = themed((colors) => ({
  photo: { borderRadius: RADIUS.card },
  plate: { position: "absolute", borderRadius: RADIUS.card, backgroundColor: colors.surface },
  status: { top: 10, left: 10, maxWidth: "90%" },
  lens: { right: 10, bottom: 10, padding: 5 },
}));
