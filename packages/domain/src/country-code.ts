import { countryKey } from "./country-key";

/** Football's own codes, where they are not the English name's first three letters. */
const codes = new Map(
  `antigua-barbuda:ATG austria:AUT bahrain:BHR barbados:BRB belarus:BLR bosnia-herzegovina:BIH
  burkina-faso:BFA burundi:BDI cameroon:CMR cape-verde:CPV central-african-republic:CTA china:CHN
  congo:CGO costa-rica:CRC curacao:CUW dr-congo:COD el-salvador:SLV equatorial-guinea:EQG
  faroe-islands:FRO french-guiana:GUF grenada:GRN guadeloupe:GLP guinea-bissau:GNB iceland:ISL
  indonesia:IDN iran:IRN iraq:IRQ ireland:IRL ivory-coast:CIV japan:JPN kyrgyzstan:KGZ latvia:LVA
  lebanon:LBN liberia:LBR libya:LBY lithuania:LTU malawi:MWI malaysia:MAS mali:MLI malta:MLT
  martinique:MTQ mauritania:MTN mauritius:MRI moldova:MDA mongolia:MNG montenegro:MNE morocco:MAR
  netherlands:NED new-caledonia:NCL new-zealand:NZL nicaragua:NCA nigeria:NGA north-korea:PRK
  north-macedonia:MKD northern-ireland:NIR palestine:PLE puerto-rico:PUR romania:ROU
  san-marino:SMR saudi-arabia:KSA serbia:SRB sierra-leone:SLE slovakia:SVK slovenia:SVN
  south-africa:RSA south-korea:KOR south-sudan:SSD spain:ESP sudan:SDN switzerland:SUI
  tajikistan:TJK turkmenistan:TKM united-arab-emirates:UAE united-states:USA vietnam:VIE`
    .split(/\s+/)
    .map((entry) => entry.split(":") as [string, string]),
);

/** BRA for Brazil and SUI for Switzerland, in every language. */
export function countryCode(name: string): string {
  const key = countryKey(name);
  return codes.get(key) ?? key.replaceAll("-", "").slice(0, 3).toUpperCase();
}
