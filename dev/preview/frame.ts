import {
  readDeviceSettings,
  writeDeviceSettings,
  type DeviceSettings,
} from './deviceSettings';
import { onShareSheetOpened } from './shareSheetChannel';

const form = document.querySelector('form')!;
const appWindow = document.querySelector('iframe')!.contentWindow!;

const { isAirplaneMode, ...selections } = readDeviceSettings();
form.isAirplaneMode.checked = isAirplaneMode;
for (const [name, value] of Object.entries(selections)) {
  form[name].value = value;
}

form.addEventListener('change', () => {
  const settings: DeviceSettings = {
    isAirplaneMode: form.isAirplaneMode.checked,
    purchaseResult: form.purchaseResult.value,
    pushPermission: form.pushPermission.value,
    unlockResult: form.unlockResult.value,
  };
  writeDeviceSettings(settings);
});

form.addEventListener('submit', event => {
  event.preventDefault();
  appWindow.previewDevice.shareText(form.sharedText.value);
});

onShareSheetOpened(description => {
  form.lastShare.value = description;
});
