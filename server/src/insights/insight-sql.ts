// Fragments for statements that select from `insights`.

export const IS_INSIGHT_PUBLISHED_SQL = 'NOT insights.is_withdrawn';

/** The columns of an `InsightItem`. */
export const INSIGHT_ITEM_COLUMNS_SQL =
  'insights.item_type AS "itemType", insights.id AS "itemId", insights.summary_fields AS item';
