export const panel = {
  cameraUnavailable: 'Host apps don’t let plug-ins use the camera.',
};
