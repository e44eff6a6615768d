/** A part that replaces the main view in the arrangements that have no room for it. */
export type PageName = 'motion' | 'mappings' | 'presets';

/** The props of every arrangement and page. */
export interface PanelActions {
  onOpenPage(pageName: PageName): void;
  onClosePage(): void;
  onSavePreset(): void;
}
