/**
 * `name | other spellings | nicknames | starts of its adjectives`, in the notation of
 * notation.ts. Each country's usual name in the four languages comes from `Intl`.
 */
export const nationTable = `
Albania | | | alban
Algeria | | Fennecs | algeri argelin
Argentina | | Albiceleste, Scaloneta | argentin
Australia | | Socceroos | australi
Austria | | | austria autrich
Belarus | Bielorrusia, Bielorrússia | | bielorr
Belgium | | Diables Rouges, Red Devils?, Diablos Rojos? | belg
Bolivia | | | bolivi
Bosnia and Herzegovina | Bosnia, Bosnie, Bosnia & Herzegovina, Bosnia-Herzegovina | | bosni
Brazil | | Canarinha, Canarinho, Seleção, Verdeamarela, Auriverde, Amarelinha | brazili brasile bresili
Cameroon | | Lions Indomptables, Indomitable Lions | cameroun camerun camaron cameroon
Canada | | | canadi canaden
Cape Verde | Cabo Verde, Cape Verde Islands | Tubarões Azuis, Blue Sharks | caboverd
Chile | | La Roja? | chile chili
Colombia | | Cafeteros | colombi
Croatia | | Vatreni | croat
Czech Republic | Czechia, República Checa, República Tcheca, République tchèque | | czech chec tchec tchequ
Denmark | | | danish danes danois dinamarq
DR Congo | Congo DR, RD Congo, RDC, RD do Congo, República Democrática del Congo, República Democrática do Congo, République démocratique du Congo, Congo? | Léopards | congol
Ecuador | | La Tri | ecuator equator ecuador
Egypt | | Pharaohs, Pharaons, Faraós, Faraones | egypti egipci
England | Inglaterra, Angleterre | Three Lions | english ingles anglais
Finland | | | finnish finland
France | | Bleus | french frances francais
Georgia | | | georgi
Germany | | Mannschaft, Nationalmannschaft | german alema allemand
Ghana | Gana@pt | Black Stars | ghan ganes
Greece | | | greek grieg greg grec
Hungary | | | hungar hongr
Iceland | | | icelandic island
Iran | Irão | | irani
Israel | | | israel
Italy | | Azzurri, Squadra Azzurra, Azzurra, Nazionale | itali
Ivory Coast | Côte d'Ivoire, Costa de Marfil, Costa do Marfim | Éléphants | ivori ivoiri marfil marfin
Japan | | Samurai Blue | japan japon
Mali | | | malian malien
Mexico | | El Tri | mexic
Morocco | | Atlas Lions, Lions de l'Atlas, Leones del Atlas | morocc marroqu marocain
Netherlands | Holland, Holanda, Hollande | Oranje, Laranja Mecânica | dutch neerland holand
Nigeria | | Super Eagles | nigeri
North Macedonia | FYR Macedonia, Macedonia | | macedon
Northern Ireland | Irlanda del Norte, Irlanda do Norte, Irlande du Nord | | norirland
Norway | | | norweg norueg norveg
Paraguay | | Albirroja | paragua
Peru | | Blanquirroja | peru
Poland | | | polish polac polon
Portugal | | Seleção das Quinas, equipa das quinas, Seleção Nacional@pt, Seleção? | portugu portugais lusa
Qatar | Catar | | qatari catari
Republic of Ireland | Ireland, Rep. of Ireland, República da Irlanda, República de Irlanda | Boys in Green | irish irland
Romania | | | romanian ruman romen roumain
Russia | | | russ rusa
Saudi Arabia | Arabia Saudita | | saudi saoudi
Scotland | Escocia, Écosse | Tartan Army | scottish escoces ecossais
Senegal | | Lions de la Teranga | senegal
Serbia | | | serb servia
Slovakia | | | slovak eslovac slovaqu
Slovenia | | | sloven esloven
South Africa | | Bafana Bafana | sudafric
South Korea | Korea Republic, Korea, Corea, Coreia | | korean corean surcorean coreen
Spain | | La Roja, Roja?, Selección@es | spanish espanol espanhol espagnol
Sweden | | | swedish suec suedois
Switzerland | | Nati | swiss suiz suic suisse
Tunisia | | Aigles de Carthage | tunisi tunec
Turkey | Türkiye | | turk turc turqu
Ukraine | | | ukrain ucrani
United States | USA, EUA, EEUU, USMNT | | estadounid americain
Uruguay | | La Celeste | urugua
Venezuela | | Vinotinto | venez
Wales | Gales, País de Gales, Pays de Galles | | welsh gales gallois`;
