import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { HandoverTarget, NewHandover } from "@townmend/core";
import { useState, type ReactNode } from "react";
import { RowGroup } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { Pending } from "@/components/ui/Pending";
import { SearchField } from "@/components/ui/SearchField";
import { SheetContent, SheetModal } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { STAFF } from "@/constants/wording/queue";
import { useAction } from "@/hooks/use-action";
import { useHttp } from "@/hooks/use-parts";
import { useSettled } from "@/hooks/use-settled";
import { fetchHandoverTargets, handOver } from "@/services/staff";
import { useTypedText } from "@/stores/typed-text";
import { formatDistance } from "@/utils/places";
import { NoteForm } from "./NoteForm";

interface Props {
  reportId: string;
  onHandedOver: (municipality: string) => void;
  onClose: () => void;
}

export function HandoverSheet({ reportId, onHandedOver, onClose }: Props): ReactNode {
  const http = useHttp();
  const [search, setSearch] = useState("");
  const [target, setTarget] = useState<HandoverTarget>();
  const [typed, setTyped] = useTypedText("handover", reportId);
  const q = useSettled(search);
  const targets = useQuery({
    queryKey: ["handover targets", reportId, q],
    queryFn: () => fetchHandoverTargets(http, reportId, q),
    placeholderData: keepPreviousData,
  });
  const handing = useAction(
    (client, handover: NewHandover) => handOver(client, reportId, handover),
    () => target && onHandedOver(target.name),
  );

  return (
    <SheetModal title={STAFF.handOver} onClose={onClose}>
      {target ? (
        <NoteForm
          words={STAFF.handOverTo(target.name)}
          text={[typed, setTyped]}
          progress={handing}
          onConfirm={(note) => handing.mutate({ municipalityId: target.id, note })}
          onClose={onClose}
        >
          <Text color="muted">{STAFF.handOverEffect}</Text>
        </NoteForm>
      ) : (
        <SheetContent title={STAFF.handOver} onClose={onClose}>
          <SearchField label={STAFF.findTarget} value={search} onChange={setSearch} />
          {!targets.data && <Pending query={targets} />}
          {targets.data?.items.length === 0 && <Text color="muted">{STAFF.noTarget}</Text>}
          <RowGroup>
            {targets.data?.items.map((candidate) => (
              <MenuRow
                key={candidate.id}
                icon="account-balance"
                title={candidate.name}
                detail={STAFF.away(formatDistance(candidate.distanceM))}
                onPress={() => setTarget(candidate)}
              />
            ))}
          </RowGroup>
        </SheetContent>
      )}
    </SheetModal>
  );
}
