import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, type ListRowProps } from "@/components/ListRow";
import { Section } from "@/components/Section";

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

type PagedSectionProps<Item> = {
  title: string;
  items: readonly Item[];
  getRowProps: (item: Item) => ListRowProps;
};

/** A section that shows its first few items, and more on request. */
export function PagedSection<Item>({
  title,
  items,
  getRowProps,
}: PagedSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} · ${items.length}`}>
      {items.slice(0, shownCount).map((item, itemIndex) => (
        <ListRow key={itemIndex} {...getRowProps(item)} />
      ))}
      {items.length > shownCount && (
        <ListRow
          icon="chevron-down"
          label={t("data.preview.showMore")}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
