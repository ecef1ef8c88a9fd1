/** A guide is only ever read whole, so each of its items is one JSON value. */
interface GuideItem {
  position: number;
  item: string;
}

export interface GuideTables {
  examinationCategory: GuideItem;
  confessionGuidance: GuideItem;
  massPart: GuideItem;
}
