import { CC_BY_SA_URL, CC_BY_URL } from '../licenseUrls';

export const help = {
  title: 'Help',
  groups: [
    {
      title: 'Using Upyonder',
      notes: [
        {
          title: 'Name what you see',
          text: 'Hold your phone up to the sky. Tap any name to learn more about it.',
        },
        {
          title: 'Take me to',
          text: 'Pick something, then follow the arrow or the voice. Hold it inside the ring for a second and it’s found.',
        },
        {
          title: 'If the names are off',
          text: 'Phone compasses drift. Step away from cars and magnetic cases, and wave your phone in a figure-8. Then tap Align, in Take me to or in More, and put the real light in the ring.',
        },
        {
          title: 'If you hear nothing',
          text: 'Turn up the volume, and check that the voice is on in Take me to.',
        },
        {
          title: 'Other nights',
          text: 'Tap Now at the top to drag through tonight, or pick any date from 1900 to 2100.',
        },
        {
          title: 'Night mode',
          text: 'It turns the whole app red. It can’t tint your keyboard, the share sheet or permission prompts, so expect those to be bright.',
        },
      ],
    },
    {
      title: 'Safety and accuracy',
      notes: [
        {
          title: 'Never look at the Sun',
          text: 'It can blind you, above all through binoculars. Take me to steers around it, but a compass can be wrong, so check for yourself.',
        },
        {
          title: 'Not for navigation',
          text: 'Upyonder is for learning what is in the sky. Don’t use it to find your way.',
        },
        {
          title: 'Satellites',
          text: 'Positions come from public orbital data. They are good enough to find a satellite, but pass times are not exact to the second.',
        },
      ],
    },
    {
      title: 'Privacy',
      notes: [
        {
          title: 'No account, no tracking',
          text: 'There is no advertising, analytics or identifier. Upyonder never uploads your finds or photos.',
        },
        {
          title: 'What leaves your phone',
          text: 'For the cloud forecast, your area rounded to about 10 km goes to MET Norway, which logs it with your internet address. You can turn this off in Settings. Satellite data is downloaded from CelesTrak without your location.',
        },
        {
          title: 'Backups',
          text: 'If your phone backs up Upyonder, that backup holds your finds, photos, settings, any place you set by hand, and your last location rounded to about 10 km.',
        },
      ],
    },
  ],
  licenses: {
    title: 'Open-source licences',
    introduction: 'Upyonder is built with this open-source work. Thank you to its authors.',
    noticeTitle: 'Licence',
  },
  creditsTitle: 'Data credits',
  creditsFooter: 'The data is selected and rounded, and the planet maps are resized.',
  credits: [
    {
      title: 'Stars',
      text: 'Hipparcos data, ESA. d3-celestial, © 2015 Olaf Frohn, BSD 3-Clause licence.',
      url: 'https://github.com/ofrohn/d3-celestial/blob/master/LICENSE',
    },
    {
      title: 'Constellations',
      text: 'After the charts of the IAU and Sky & Telescope, CC BY 4.0.',
      url: CC_BY_URL,
    },
    { title: 'Star distances', text: 'HYG v4.1, David Nash, CC BY-SA 4.0.', url: CC_BY_SA_URL },
    {
      title: 'Galaxies, clusters and nebulae',
      text: 'OpenNGC, Mattia Verga, CC BY-SA 4.0.',
      url: CC_BY_SA_URL,
    },
    { title: 'Planet maps', text: 'Solar System Scope, CC BY 4.0.', url: CC_BY_URL },
    { title: 'Cloud forecast', text: 'Based on data from MET Norway, CC BY 4.0.', url: CC_BY_URL },
    {
      title: 'Sun, Moon and planets',
      text: 'VSOP87, Bretagnon and Francou, and ELP/MPP02, Chapront and Francou, from astronomia. Eclipse dates from Astronomy Engine, Don Cross. Both MIT licence.',
    },
    {
      title: 'Satellites',
      text: 'Orbital data: CelesTrak, from US Space Command / Space-Track.org. Brightness: Mike McCants.',
    },
    {
      title: 'Also',
      text: 'Voyagers: NASA/JPL Horizons. Meteor showers: International Meteor Organization. Magnetic north: World Magnetic Model, NOAA and BGS. World map: Natural Earth.',
    },
  ],
};
