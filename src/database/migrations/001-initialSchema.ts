/** Columns named `day` or `*_day` hold an `EpochDay`; columns named `*_at` hold ISO 8601 times. */
export const initialSchema = [
  // The row exists once an import has committed.
  `CREATE TABLE content_import (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE chapter (
    id INTEGER PRIMARY KEY,
    title TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    is_built_in INTEGER NOT NULL DEFAULT 1
  ) STRICT`,

  `CREATE TABLE topic (
    id TEXT PRIMARY KEY,
    chapter_id INTEGER NOT NULL REFERENCES chapter,
    title TEXT NOT NULL,
    sort_order INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE card (
    id TEXT PRIMARY KEY,
    chapter_id INTEGER NOT NULL REFERENCES chapter,
    topic_id TEXT REFERENCES topic,
    source TEXT NOT NULL CHECK (source IN ('builtin', 'user')),
    sort_order INTEGER NOT NULL,
    front TEXT NOT NULL,
    back TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK ((source = 'user') = (topic_id IS NULL))
  ) STRICT`,
  'CREATE INDEX card_by_chapter ON card (chapter_id)',

  `CREATE TABLE card_override (
    card_id TEXT PRIMARY KEY REFERENCES card,
    front TEXT NOT NULL,
    back TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,

  // A folded copy of the displayed text: the override's if there is one, else the card's.
  `CREATE TABLE card_search (
    card_id TEXT PRIMARY KEY REFERENCES card ON DELETE CASCADE,
    front_key TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE card_image (
    card_id TEXT PRIMARY KEY REFERENCES card ON DELETE CASCADE,
    data_url TEXT NOT NULL
  ) STRICT`,

  // `chapter_id` and `topic_id` are copied from `card` by the two triggers below, so that one
  // covering index serves the dashboard without a join or a sort.
  `CREATE TABLE card_state (
    card_id TEXT PRIMARY KEY REFERENCES card ON DELETE CASCADE,
    chapter_id INTEGER NOT NULL,
    topic_id TEXT,
    is_favourite INTEGER NOT NULL DEFAULT 0,
    is_flagged INTEGER NOT NULL DEFAULT 0,
    seen_count INTEGER NOT NULL DEFAULT 0,
    known_count INTEGER NOT NULL DEFAULT 0,
    last_rating TEXT CHECK (last_rating IN ('known', 'unknown')),
    last_seen_at TEXT,
    last_seen_day INTEGER,
    is_missed INTEGER NOT NULL DEFAULT 0,
    mastery TEXT NOT NULL DEFAULT 'new' CHECK (mastery IN ('new', 'learning', 'mastered')),
    is_one_rating_from_mastery INTEGER NOT NULL DEFAULT 0,
    comment TEXT
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX card_state_by_status ON card_state (
    chapter_id, topic_id, mastery, is_missed, is_one_rating_from_mastery,
    last_seen_day, is_flagged, is_favourite
  )`,
  `CREATE TRIGGER insert_card_state AFTER INSERT ON card BEGIN
    INSERT INTO card_state (card_id, chapter_id, topic_id)
    VALUES (NEW.id, NEW.chapter_id, NEW.topic_id);
  END`,
  `CREATE TRIGGER move_card_state AFTER UPDATE OF chapter_id, topic_id ON card BEGIN
    UPDATE card_state SET chapter_id = NEW.chapter_id, topic_id = NEW.topic_id
    WHERE card_id = NEW.id;
  END`,

  `CREATE TABLE quiz_set (
    id TEXT PRIMARY KEY,
    chapter_id INTEGER NOT NULL REFERENCES chapter,
    topic_id TEXT NOT NULL REFERENCES topic,
    title TEXT NOT NULL,
    sort_order INTEGER NOT NULL,
    question_count INTEGER NOT NULL
  ) STRICT`,

  // Rows are kept per content version, so that an attempt always shows the questions as they were
  // asked, even after newer content rewords, reorders or drops them.
  `CREATE TABLE question (
    content_version INTEGER NOT NULL,
    quiz_set_id TEXT NOT NULL REFERENCES quiz_set,
    sort_order INTEGER NOT NULL,
    id TEXT NOT NULL,
    chapter_id INTEGER NOT NULL REFERENCES chapter,
    card_id TEXT NOT NULL REFERENCES card,
    stem TEXT NOT NULL,
    options TEXT NOT NULL,
    correct_index INTEGER NOT NULL CHECK (correct_index BETWEEN 0 AND 3),
    explanation TEXT,
    PRIMARY KEY (content_version, quiz_set_id, sort_order)
  ) STRICT`,

  // `finish_order` is null while the attempt is open. Unlike a time, it survives clock changes.
  `CREATE TABLE test_attempt (
    id TEXT PRIMARY KEY,
    quiz_set_id TEXT NOT NULL REFERENCES quiz_set,
    chapter_id INTEGER NOT NULL REFERENCES chapter,
    content_version INTEGER NOT NULL,
    started_at TEXT NOT NULL,
    finished_at TEXT,
    finished_day INTEGER,
    finish_order INTEGER,
    correct_count INTEGER NOT NULL DEFAULT 0,
    question_count INTEGER NOT NULL,
    elapsed_ms INTEGER NOT NULL DEFAULT 0,
    option_orders TEXT NOT NULL,
    answers TEXT NOT NULL DEFAULT '[]'
  ) STRICT`,
  'CREATE UNIQUE INDEX open_test_attempt ON test_attempt (quiz_set_id) WHERE finish_order IS NULL',
  `CREATE INDEX finished_test_attempt ON test_attempt (
    finish_order, id, quiz_set_id, chapter_id, finished_day,
    correct_count, question_count, elapsed_ms
  ) WHERE finish_order IS NOT NULL`,

  `CREATE TABLE day_total (
    day INTEGER NOT NULL,
    chapter_id INTEGER NOT NULL REFERENCES chapter,
    view_count INTEGER NOT NULL,
    rating_count INTEGER NOT NULL,
    known_count INTEGER NOT NULL,
    test_count INTEGER NOT NULL,
    mastered_delta INTEGER NOT NULL,
    PRIMARY KEY (day, chapter_id)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE session (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    chapter_id INTEGER REFERENCES chapter,
    mode TEXT NOT NULL CHECK (mode IN ('learning', 'handout', 'test', 'slideshow', 'random')),
    card_filter TEXT NOT NULL DEFAULT 'all',
    is_fixed_set INTEGER NOT NULL DEFAULT 0,
    order_seed INTEGER NOT NULL DEFAULT 0,
    position INTEGER NOT NULL DEFAULT 0,
    known_count INTEGER NOT NULL DEFAULT 0,
    unknown_count INTEGER NOT NULL DEFAULT 0,
    attempt_id TEXT REFERENCES test_attempt ON DELETE CASCADE,
    updated_at TEXT NOT NULL,
    CHECK ((mode = 'test') = (attempt_id IS NOT NULL))
  ) STRICT`,

  // Separate from `session`, so that moving to the next card does not rewrite the list.
  `CREATE TABLE session_card_order (
    session_id INTEGER PRIMARY KEY REFERENCES session ON DELETE CASCADE,
    card_ids TEXT NOT NULL
  ) STRICT`,

  // One row per property of `Settings` that the user has changed; `value` is JSON.
  `CREATE TABLE setting (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT, WITHOUT ROWID`,
];
