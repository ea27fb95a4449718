import { SECTION_KEYS } from '@drone-pilot/domain/checklists/checklist-template';
import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './sync-columns';

export const customItems = sqliteTable('custom_items', {
  ...recordColumns,
  aircraftType: text({ enum: DRONE_TYPES }).notNull(),
  sectionKey: text({ enum: SECTION_KEYS }).notNull(),
  text: text().notNull(),
  createdAt: text().notNull(),
});
