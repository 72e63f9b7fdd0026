// Columns are explained in club.ts. Neighbours in a list meet in the round that a new demo opens on.

export const ENGLAND = `
42|Arsenal|ARS|90|ef0107 ffffff plain|Emirates Stadium
40|Liverpool|LIV|89|c8102e f6eb61 plain|Anfield
50|Manchester City|MCI|89|6cabdd 1c2c5b plain|Etihad Stadium
33|Manchester United|MUN|82|da291c fbe122 plain|Old Trafford
49|Chelsea|CHE|85|034694 ffffff plain|Stamford Bridge
47|Tottenham|TOT|80|ffffff 132257 plain|Tottenham Hotspur Stadium
34|Newcastle|NEW|81|241f20 ffffff stripes|St. James' Park
51|Brighton|BHA|77|0057b8 ffffff stripes|Amex Stadium
66|Aston Villa|AVL|81|670e36 95bfe5 plain|Villa Park
45|Everton|EVE|74|003399 ffffff plain|Hill Dickinson Stadium
52|Crystal Palace|CRY|76|1b458f c4122e stripes|Selhurst Park
63|Leeds|LEE|71|ffffff 1d428a plain|Elland Road
65|Nottingham Forest|NFO|75|dd0000 ffffff plain|The City Ground
36|Fulham|FUL|75|ffffff 111111 plain|Craven Cottage
35|Bournemouth|BOU|76|da291c 111111 stripes|Vitality Stadium
48|West Ham|WHU|72|7a263a 1bb1e7 plain|London Stadium
55|Brentford|BRE|75|e30613 ffffff stripes|Gtech Community Stadium
39|Wolves|WOL|69|fdb913 231f20 plain|Molineux Stadium
746|Sunderland|SUN|71|eb172b ffffff stripes|Stadium of Light
44|Burnley|BUR|67|6c1d45 99d6ea plain|Turf Moor`;

export const SPAIN = `
541|Real Madrid|RMA|90|ffffff 2b3a8c sash|Santiago Bernabéu
529|Barcelona|BAR|90|004d98 a50044 stripes|Camp Nou
530|Atlético Madrid|ATM|85|cb3524 ffffff stripes|Metropolitano
536|Sevilla|SEV|74|ffffff d2001e plain|Ramón Sánchez-Pizjuán
531|Athletic Club|ATH|79|ee2523 ffffff stripes|San Mamés
548|Real Sociedad|RSO|77|0067b1 ffffff stripes|Anoeta
533|Villarreal|VIL|80|ffe667 005187 plain|Estadio de la Cerámica
532|Valencia|VAL|73|ffffff ee6c12 plain|Mestalla
543|Real Betis|BET|78|00954c ffffff stripes|La Cartuja
538|Celta Vigo|CEL|75|8ac3ee ffffff plain|Balaídos|Celta
727|Osasuna|OSA|72|d91a21 0a346f plain|El Sadar
546|Getafe|GET|71|005999 ffffff plain|Coliseum
728|Rayo Vallecano|RAY|72|ffffff e53027 sash|Estadio de Vallecas
798|Mallorca|MLL|70|e20613 111111 plain|Son Moix
540|Espanyol|ESP|72|007fc8 ffffff stripes|RCDE Stadium
547|Girona|GIR|70|cd2534 ffffff stripes|Montilivi
542|Alavés|ALA|69|0761af ffffff stripes|Mendizorroza
797|Elche|ELC|68|ffffff 05642c hoops|Martínez Valero
539|Levante|LEV|66|b4053f 005ca5 stripes|Ciutat de València
718|Oviedo|OVI|65|0033a0 ffffff plain|Carlos Tartiere`;

export const ITALY = `
505|Inter|INT|87|0068a8 111111 stripes|San Siro
496|Juventus|JUV|83|111111 ffffff stripes|Allianz Stadium
492|Napoli|NAP|84|12a0d7 ffffff plain|Stadio Diego Armando Maradona
489|AC Milan|MIL|83|fb090b 111111 stripes|San Siro
497|AS Roma|ROM|81|8e1f2f f0bc42 plain|Stadio Olimpico|Roma
487|Lazio|LAZ|77|87d8f7 ffffff plain|Stadio Olimpico
499|Atalanta|ATA|80|1e71b8 111111 stripes|Stadio di Bergamo
500|Bologna|BOL|77|a21c26 1a2f48 stripes|Stadio Renato Dall'Ara
502|Fiorentina|FIO|75|482e92 ffffff plain|Stadio Artemio Franchi
503|Torino|TOR|71|8a1e03 ffffff plain|Stadio Olimpico Grande Torino
895|Como|COM|76|10416a ffffff plain|Stadio Giuseppe Sinigaglia
494|Udinese|UDI|70|ffffff 111111 stripes|Stadio Friuli
495|Genoa|GEN|69|ad1919 002147 halves|Stadio Luigi Ferraris
488|Sassuolo|SAS|69|00a752 111111 stripes|Mapei Stadium
490|Cagliari|CAG|68|b01028 002350 halves|Unipol Domus
523|Parma|PAR|68|ffd200 1b4094 hoops|Stadio Ennio Tardini
867|Lecce|LEC|65|ffe600 e30613 stripes|Stadio Via del Mare
504|Verona|VER|65|002f6c ffd100 plain|Stadio Marcantonio Bentegodi
520|Cremonese|CRE|65|ed1c24 8a8d8f stripes|Stadio Giovanni Zini
801|Pisa|PIS|63|111111 0055a5 stripes|Arena Garibaldi`;

export const FRANCE = `
85|Paris Saint Germain|PSG|90|004170 ffffff plain|Parc des Princes|PSG
81|Marseille|OM|80|ffffff 2faee0 plain|Stade Vélodrome
80|Lyon|OL|78|ffffff 14387f plain|Groupama Stadium
91|Monaco|ASM|78|e51b22 ffffff sash|Stade Louis II
79|Lille|LIL|77|e01e13 20325f plain|Stade Pierre-Mauroy
116|Lens|RCL|77|ffd500 c51315 plain|Stade Bollaert-Delelis
94|Rennes|REN|74|e13327 111111 halves|Roazhon Park
83|Nantes|NAN|66|fcd405 1b8f3a plain|Stade de la Beaujoire
84|Nice|NIC|72|ed1c24 111111 stripes|Allianz Riviera
95|Strasbourg|STR|74|009fe3 ffffff plain|Stade de la Meinau
96|Toulouse|TFC|71|4f2d7f ffffff plain|Stadium de Toulouse
106|Stade Brestois 29|BRE|70|ed1c24 ffffff plain|Stade Francis-Le Blé|Brest
114|Paris FC|PFC|68|0b1f4b 6cace4 plain|Stade Jean-Bouin
97|Lorient|FCL|67|f58113 111111 plain|Stade du Moustoir
108|Auxerre|AJA|65|ffffff 0055a4 plain|Stade de l'Abbé-Deschamps
111|Le Havre|HAC|65|78bce8 193260 halves|Stade Océane
77|Angers|SCO|65|111111 ffffff stripes|Stade Raymond-Kopa
112|Metz|MET|62|6e0f12 ffffff plain|Stade Saint-Symphorien`;

export const GERMANY = `
157|Bayern München|FCB|91|dc052d ffffff plain|Allianz Arena|Bayern
165|Borussia Dortmund|BVB|83|fde100 111111 plain|Signal Iduna Park
168|Bayer Leverkusen|B04|82|e32221 111111 halves|BayArena
173|RB Leipzig|RBL|80|ffffff dd0741 plain|Red Bull Arena
172|VfB Stuttgart|VFB|79|ffffff e32219 hoops|MHPArena|Stuttgart
169|Eintracht Frankfurt|SGE|77|111111 e1000f plain|Deutsche Bank Park
160|SC Freiburg|SCF|74|e2001a 111111 plain|Europa-Park Stadion|Freiburg
167|1899 Hoffenheim|TSG|75|1961b5 ffffff plain|PreZero Arena|Hoffenheim
163|Borussia Mönchengladbach|BMG|71|ffffff 00863b plain|Borussia-Park
192|1. FC Köln|KOE|69|ffffff ed1c24 stripes|RheinEnergieStadion|Köln
162|Werder Bremen|SVW|70|1d9053 ffffff plain|Weserstadion
175|Hamburger SV|HSV|69|0a3f86 ffffff plain|Volksparkstadion
161|VfL Wolfsburg|WOB|70|65b32e ffffff plain|Volkswagen Arena|Wolfsburg
164|FSV Mainz 05|M05|71|c3141e ffffff plain|Mewa Arena|Mainz
182|Union Berlin|FCU|70|eb1923 fddc02 plain|An der Alten Försterei
170|FC Augsburg|FCA|69|ba3733 46714d halves|WWK Arena|Augsburg
186|FC St. Pauli|STP|66|624839 ffffff plain|Millerntor-Stadion|St. Pauli
180|1. FC Heidenheim|FCH|63|e2001a 003b79 sash|Voith-Arena|Heidenheim`;

export const PORTUGAL = `
211|Benfica|SLB|81|e83030 ffffff plain|Estádio da Luz
212|FC Porto|FCP|81|00428c ffffff stripes|Estádio do Dragão
228|Sporting CP|SCP|82|008057 ffffff hoops|Estádio José Alvalade
217|SC Braga|SCB|75|dc0b15 ffffff plain|Estádio Municipal de Braga|Braga
224|Guimarães|VSC|69|ffffff 111111 plain|Estádio D. Afonso Henriques
242|Famalicão|FAM|68|ffffff 16326e plain|Estádio Municipal de Famalicão
762|Gil Vicente|GIL|66|e30613 1d3c8f plain|Estádio Cidade de Barcelos
230|Estoril|EST|66|fff200 0054a6 plain|Estádio António Coimbra da Mota
215|Moreirense|MOR|64|13693a ffffff halves|Comendador Joaquim de Almeida Freitas
227|Santa Clara|SCL|64|e2001a ffffff plain|Estádio de São Miguel
226|Rio Ave|RAV|63|009a44 ffffff stripes|Estádio dos Arcos
240|Arouca|ARO|62|ffe500 0a3d91 plain|Estádio Municipal de Arouca
4716|Casa Pia|CPA|61|111111 ffffff plain|Estádio Pina Manique
225|Nacional|NAC|61|111111 ffffff stripes|Estádio da Madeira
15130|Estrela|EDA|60|d71920 00843d stripes|Estádio José Gomes
4724|Alverca|ALV|60|003f87 e30613 halves|Complexo do FC Alverca
218|Tondela|TON|58|00853f ffdd00 stripes|Estádio João Cardoso
21595|AVS|AVS|56|d7182a ffffff plain|Estádio do CD Aves`;

export const NETHERLANDS = `
194|Ajax|AJA|77|ffffff d2122e stripes|Johan Cruijff ArenA
209|Feyenoord|FEY|77|e2001a ffffff halves|De Kuip
197|PSV Eindhoven|PSV|80|ed1c24 ffffff stripes|Philips Stadion|PSV
201|AZ Alkmaar|AZ|73|db0021 ffffff plain|AFAS Stadion
415|Twente|TWE|71|e6001a ffffff plain|De Grolsch Veste
207|Utrecht|UTR|70|ed1c24 ffffff sash|Stadion Galgenwaard
413|NEC Nijmegen|NEC|69|d2232a 007a3d halves|Goffertstadion
410|Go Ahead Eagles|GAE|65|d71920 ffd400 stripes|De Adelaarshorst
210|Heerenveen|HEE|66|004f9f ffffff stripes|Abe Lenstra Stadion
202|Groningen|GRO|65|ffffff 008e5a stripes|Euroborg
426|Sparta Rotterdam|SPA|64|e30613 ffffff stripes|Het Kasteel
205|Fortuna Sittard|FOR|62|fdd900 00843d plain|Fortuna Sittard Stadion
193|PEC Zwolle|PEC|61|1e5aa8 ffffff hoops|MAC³PARK Stadion
203|NAC Breda|NAC|60|ffd500 111111 sash|Rat Verlegh Stadion
206|Heracles|HER|59|111111 ffffff stripes|Asito Stadion
196|Excelsior|EXC|59|111111 e2001a plain|Stadion Woudestein
416|FC Volendam|VOL|58|f47b20 111111 plain|Kras Stadion
427|Telstar|TEL|58|ffffff 005baa plain|BUKO Stadion`;

export const BELGIUM = `
569|Club Brugge KV|CLU|76|0078bf 111111 stripes|Jan Breydelstadion|Club Brugge
554|Anderlecht|AND|72|4c2484 ffffff plain|Lotto Park
1393|Union St. Gilloise|USG|75|fdd900 004b9b plain|Stade Joseph Marien
742|Genk|GNK|72|04407f ffffff plain|Cegeka Arena
631|Gent|GNT|69|004794 ffffff plain|Planet Group Arena
740|Antwerp|ANT|68|d31145 ffffff plain|Bosuilstadion
733|Standard Liège|STA|66|e31b23 ffffff plain|Stade de Sclessin
736|Charleroi|CHA|65|111111 ffffff stripes|Stade du Pays de Charleroi
266|KV Mechelen|KVM|66|ffe600 e30613 stripes|Achter de Kazerne
735|St. Truiden|STV|67|ffe600 003f8a plain|Stayen
261|Westerlo|WES|63|ffdd00 0057a8 plain|Het Kuipje
741|Cercle Brugge|CER|62|00874b 111111 halves|Jan Breydelstadion
260|OH Leuven|OHL|61|ffffff 00843d plain|Den Dreef
600|Zulte Waregem|ZWA|60|d2122e 00693c plain|Regenboogstadion
5902|RAAL La Louvière|RAA|59|00693e ffffff plain|Easi Arena
6215|Dender|DEN|57|0b4ea2 111111 plain|Dender Football Complex`;
