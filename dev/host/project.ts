import {z} from 'zod';
import type {Host} from './host';
import {AUTOMATION_MODES} from './lanes';

/** Prefixed, because the app's records are in the same localStorage. */
const PROJECT_KEY = 'rig.hostProject';

const projectSchema = z.array(
  z.object({
    isBypassed: z.boolean(),
    automationMode: z.enum(AUTOMATION_MODES),
    lanes: z.record(z.string(), z.array(z.object({timeSeconds: z.number(), value: z.number()}))),
    panelSize: z.object({width: z.number(), height: z.number()}),
    unitState: z.unknown(),
  }),
);

export async function saveProject(host: Host): Promise<void> {
  const tracks = await Promise.all(
    host.state.getState().tracks.map(async ({state, renderer}) => ({
      ...state.getState(),
      unitState: await renderer.unit.saveState(),
    })),
  );
  localStorage.setItem(PROJECT_KEY, JSON.stringify(projectSchema.parse(tracks)));
}

/** Replaces the tracks with new instances, whose panels are closed. */
export async function reopenProject(host: Host): Promise<void> {
  const json = localStorage.getItem(PROJECT_KEY);
  if (json === null) {
    throw new Error('No project has been saved.');
  }
  const project = projectSchema.parse(JSON.parse(json));
  host.setPlaying(false);
  host.removeAllTracks();
  for (const {unitState, ...settings} of project) {
    const track = await host.addTrack(settings);
    await track.restoreUnit(unitState);
  }
}
