import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { NearbyQuery, PublicReport } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { PublicReportRow } from "@/components/report/PublicReportRow";
import { Lightbox } from "@/components/report/Lightbox";
import { Banner } from "@/components/ui/Banner";
import { useServerPhoto } from "@/components/ui/Photo";
import { Section } from "@/components/ui/Section";
import { REVIEW } from "@/constants/wording/new-report";
import { REPORT } from "@/constants/wording/report";
import { useHttp } from "@/hooks/use-parts";
import { fetchNearby } from "@/services/reports";

const SHOWN = 3;

function SimilarReport({ report }: { report: PublicReport }): ReactNode {
  const [enlarged, setEnlarged] = useState(false);
  const photo = useServerPhoto(report, "full");
  return (
    <>
      <PublicReportRow report={report} onPress={() => setEnlarged(true)} />
      {enlarged && (
        <Lightbox
          source={photo}
          alt={REPORT.photo(report.category.name)}
          onClose={() => setEnlarged(false)}
        />
      )}
    </>
  );
}

/** Warns of the citizen's own duplicate, and shows what others have reported at this spot. */
export function SimilarReports(spot: NearbyQuery): ReactNode {
  const http = useHttp();
  const { data } = useQuery({
    queryKey: ["similar", spot],
    queryFn: () => fetchNearby(http, spot),
    placeholderData: keepPreviousData,
  });
  if (!data) return null;
  return (
    <>
      {data.possibleDuplicate && (
        <Banner tone="warning" title={REVIEW.duplicateTitle} text={REVIEW.duplicate} />
      )}
      {data.items.length > 0 && (
        <Section title={REVIEW.nearby}>
          {data.items.slice(0, SHOWN).map((report) => (
            <SimilarReport key={report.id} report={report} />
          ))}
        </Section>
      )}
    </>
  );
}
