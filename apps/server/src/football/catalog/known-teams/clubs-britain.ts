import type { ClubTables } from "./notation";

export const britishClubs: ClubTables = {
  England: `
1 | Arsenal | Gunners, Canonniers, cañoneros@es
1 | Aston Villa, Villa | Villans, villanos@es
1 | Chelsea | Blues
1 | Liverpool, LFC | Reds
1 | Manchester City, Man City, Man. City, M. City, City?@en, City@es, City@pt, City@fr, MCFC | Citizens, Cityzens, Sky Blues, Skyblues
1 | Manchester United, Man Utd, Man United, Manchester Utd, Manchester U, M. United,  MU@fr, United?, Manchester?, MUFC | Red Devils, Diablos Rojos?, Diabos Vermelhos, Diables Rouges?
1 | Newcastle United, Newcastle, Newcastle Utd, NUFC | Magpies, Toon, Urracas
1 | Tottenham Hotspur, Tottenham | Spurs
2 | Bournemouth, AFC Bournemouth | Cherries
2 | Brentford | Bees
2 | Brighton & Hove Albion, Brighton and Hove Albion, Brighton, Albion? | Seagulls
2 | Burnley | Clarets
2 | Coventry City, Coventry | Sky Blues?
2 | Crystal Palace, Palace | Eagles?
2 | Everton | Toffees, Blues?
2 | Fulham | Cottagers
2 | Hull City, Hull | Tigers?
2 | Ipswich Town, Ipswich | Tractor Boys
2 | Leeds United, Leeds, Leeds Utd | Whites?
2 | Leicester City, Leicester | Foxes
2 | Nottingham Forest, Nottm Forest, Nott'm Forest, Notts Forest, Forest, Nottingham | Tricky Trees, Reds?
2 | Southampton | Saints
2 | Sunderland | Black Cats
2 | West Ham United, West Ham | Hammers, Irons
2 | Wolverhampton Wanderers, Wolverhampton, Wolves |
3 | Birmingham City, Birmingham | Blues?
3 | Blackburn Rovers, Blackburn, Rovers? |
3 | Bolton Wanderers, Bolton | Trotters
3 | Bristol City | Robins?
3 | Cardiff City, Cardiff | Bluebirds
3 | Charlton Athletic, Charlton | Addicks
3 | Derby County, Derby@en | Rams?
3 | Huddersfield Town, Huddersfield | Terriers
3 | Luton Town, Luton | Hatters
3 | Middlesbrough, Boro |
3 | Millwall | Lions?
3 | Milton Keynes Dons, MK Dons |
3 | Norwich City, Norwich | Canaries
3 | Oxford United, Oxford |
3 | Plymouth Argyle, Plymouth, Argyle |
3 | Portsmouth | Pompey
3 | Preston North End, Preston |
3 | Queens Park Rangers, QPR |
3 | Sheffield United, Sheffield Utd, Sheff Utd, Sheffield? | Blades
3 | Sheffield Wednesday, Sheff Wed, Sheff Wednesday | Owls
3 | Stoke City, Stoke | Potters
3 | Swansea City, Swansea | Swans
3 | Watford | Hornets
3 | West Bromwich Albion, West Bromwich, West Brom, WBA | Baggies
3 | Wigan Athletic, Wigan | Latics
3 | Wrexham |`,
  Scotland: `
2 | Celtic, Celtic Glasgow, Celtic de Glasgow | Hoops, Bhoys
2 | Rangers, Glasgow Rangers | Gers
3 | Aberdeen | Dons
3 | Dundee, Dundee FC |
3 | Dundee United, Dundee Utd |
3 | Falkirk | Bairns
3 | Heart of Midlothian, Hearts | Jambos
3 | Hibernian, Hibs |
3 | Inverness Caledonian Thistle, Inverness, Inverness CT, Caley Thistle |
3 | Kilmarnock | Killie
3 | Livingston | Livi
3 | Motherwell | Steelmen
3 | Partick Thistle, Partick |
3 | Ross County, Ross Co |
3 | St Johnstone, Saint Johnstone |
3 | St Mirren, Saint Mirren | Buddies`,
};
