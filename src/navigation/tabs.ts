export type TabName = 'perform' | 'sources' | 'midi' | 'presets' | 'settings';

export type TabParamList = Record<TabName, undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TabParamList {}
  }
}
