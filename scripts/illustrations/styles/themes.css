/* Each service's general colours and corner radii. The defaults are in frame.css. */
.theme-barclays {
  --accent: #0670ad;
  --bar: #073a5e;
  --on-bar: #fff;
  --card: #1580bd;
}

.theme-hsbc {
  --page: #f4f4f4;
  --accent: #cf1420;
  --bar: #fff;
  --card: #b3161f;
  --radius: 4px;
  --button-radius: 2px;
}

.theme-halifax {
  --accent: #0a5bb5;
  --bar: #0a4fa0;
  --on-bar: #fff;
  --button-radius: 8px;
}

.theme-lloyds {
  --page: #f2f5f3;
  --accent: #076a4c;
  --bar: #076a4c;
  --on-bar: #fff;
  --button-radius: 10px;
}

.theme-natwest {
  --page: #f5f2f8;
  --accent: #5c2a86;
  --bar: #46196b;
  --on-bar: #fff;
}

.theme-nhs-app,
.theme-nhs-web {
  --page: #f0f4f5;
  --text: #212b32;
  --accent: #0a5cb0;
  --button: #0b7a43;
  --radius: 8px;
  --button-radius: 6px;
  --input-border: 2px solid #4c6272;
  --input-radius: 2px;
  --row-height: 50px;
  --tint: #d9e9f8;
}

.theme-nhs-web {
  --bar: #0a5cb0;
  --on-bar: #fff;
}

.theme-gov,
.theme-council {
  --page: #fff;
  --accent: #2168ab;
  --bar: #24619c;
  --on-bar: #fff;
  --button: #0b7342;
  --radius: 0;
  --button-radius: 0;
  --input-border: 2px solid #111;
  --input-radius: 0;
}

.theme-council {
  --accent: #12626b;
  --bar: #16505a;
  --radius: 4px;
}

.theme-fixmystreet {
  --page: #fff;
  --accent: #14639b;
  --bar: #fbd020;
  --button: #fbd020;
  --on-button: #1c1c1c;
  --pin: #2f9e52;
  --radius: 6px;
  --button-radius: 6px;
  --input-radius: 4px;
}

.theme-paybyphone {
  --accent: #2c7d32;
  --bar: #fff;
}

.theme-tfl {
  --page: #f1f2f3;
  --accent: #1a5a92;
  --bar: #2d3039;
  --on-bar: #fff;
  --radius: 4px;
  --input-radius: 4px;
}

.theme-railcard {
  --page: #f6f5f9;
  --accent: #3b3486;
  --bar: #2a2565;
  --on-bar: #fff;
  --button-radius: 8px;
}

.theme-google {
  --page: #fff;
  --accent: #1763d1;
  --outline: transparent;
}

.theme-ios {
  --page: #f2f2f7;
  --outline: transparent;
  --divider: #e5e5ea;
  --row-height: 48px;
  --button-radius: 12px;
}

.theme-ios-plain {
  --page: #fff;
  --outline: transparent;
  --outgoing: #27a348;
  --submit: #27a348;
  --input-border: 1px solid #d4d4d8;
}

.theme-android {
  --page: #eff1f9;
  --surface: #fcfcff;
  --accent: #33589e;
  --outline: transparent;
  --divider: #e3e6f0;
  --radius: 22px;
  --row-height: 64px;
  --incoming: #fff;
}

.theme-whatsapp {
  --page: #fff;
  --bar: #fff;
  --accent: #178a50;
  --outline: transparent;
  --incoming: #fff;
  --outgoing: #d6f8cf;
  --on-outgoing: #17191c;
  --row-height: 72px;

  &:has(.message) {
    --page: #efe8de;
  }
}

.theme-dark {
  --page: #0c1013;
  --bar: transparent;
  --text: #fff;
  --muted: #c3c9cf;
  --input-fill: #232c33;
  --submit: #1fa75e;
}

.theme-wallpaper {
  --bar: transparent;
  --text: #fff;
  background:
    radial-gradient(circle at 110% 78%, #ffffff1c 36%, #0000 36.1%),
    radial-gradient(circle at -10% 100%, #ffffff1c 38%, #0000 38.1%),
    linear-gradient(165deg, #1c3f7c, #2f6f9f 55%, #55a9a6);

  &.android {
    background:
      radial-gradient(circle at 10% 105%, #ffffff1c 42%, #0000 42.1%),
      linear-gradient(170deg, #2f2b5c, #62498a 55%, #c07f86);
  }
}

.theme-tapalong {
  --page: #fbf6ea;
  --text: #12213b;
  --accent: #16294a;
  --divider: #e4d6b0;
  --tint: #f4e8c8;
  --radius: 18px;
  --button-radius: 18px;
  font-family: Atkinson;
}
