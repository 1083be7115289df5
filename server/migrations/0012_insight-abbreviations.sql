-- Gives the stored insights the lexemes that src/insights/abbreviations.ts adds when an insight is published.
CREATE FUNCTION pg_temp.list_abbreviations(content text) RETURNS tsvector LANGUAGE sql AS $$
  SELECT array_to_tsvector(ARRAY(
    SELECT replace(match[1], '.', '')
    FROM regexp_matches(normalize(content, NFKC), '(?<![A-Za-z0-9_])(I\.?T|U\.?S)(?![A-Za-z0-9_])', 'g') AS match
  ))
$$;

WITH abbreviations AS MATERIALIZED (
  SELECT item_type, id,
    pg_temp.list_abbreviations(coalesce(title, headline)) AS title_terms,
    pg_temp.list_abbreviations(concat_ws(
      ' ', title, headline, "leaderName", "leaderRole", company, "authorName", "sourceName", summary, body,
      (SELECT string_agg(line ->> 'text', ' ') FROM json_array_elements(transcript) AS line)
    )) AS all_terms
  FROM insights,
    json_to_record(summary_fields) AS summary_field (
      title text, headline text, "leaderName" text, "leaderRole" text, company text, "authorName" text,
      "sourceName" text, summary text
    ),
    json_to_record(detail_fields) AS detail_field (body text, transcript json)
)
UPDATE insights
SET title_terms = insights.title_terms || abbreviations.title_terms,
    all_terms = insights.all_terms || abbreviations.all_terms
FROM abbreviations
WHERE (insights.item_type, insights.id) = (abbreviations.item_type, abbreviations.id)
  AND length(abbreviations.all_terms) > 0;

DROP FUNCTION pg_temp.list_abbreviations;
