import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import type { ReviewCandidate } from "@/lib/capture/build-review";

import { CandidateCard } from "./CandidateCard";

/** A long paste or scan can give thousands of candidates, which take seconds to render at once. */
export const CANDIDATE_PAGE_SIZE = 20;

type CandidateListProps = {
  candidates: readonly ReviewCandidate[];
  visibleCount: number;
  onShowMore: () => void;
  onToggle: (candidate: ReviewCandidate) => void;
  onEdit: (candidate: ReviewCandidate) => void;
};

export function CandidateList({
  candidates,
  visibleCount,
  onShowMore,
  onToggle,
  onEdit,
}: CandidateListProps): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = Math.min(candidates.length - visibleCount, CANDIDATE_PAGE_SIZE);

  return (
    <>
      {candidates.slice(0, visibleCount).map((candidate) => (
        <CandidateCard
          key={candidate.id}
          candidate={candidate}
          onToggle={() => onToggle(candidate)}
          onEdit={() => onEdit(candidate)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t("reshuffle.showMore", { hiddenCount })}
          variant="text"
          onPress={onShowMore}
        />
      )}
    </>
  );
}
