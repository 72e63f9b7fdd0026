// Columns are explained in club.ts.

export const BRAZIL = `
127|Flamengo|FLA|81|c52613 111111 hoops|Maracanã
121|Palmeiras|PAL|80|006437 ffffff plain|Allianz Parque
131|Corinthians|COR|74|ffffff 111111 plain|Neo Química Arena
126|São Paulo|SAO|74|ffffff fe0000 hoops|Morumbis
130|Grêmio|GRE|72|0d80bf 111111 stripes|Arena do Grêmio
119|Internacional|INT|72|e5050f ffffff plain|Beira-Rio
135|Cruzeiro|CRU|76|2f529e ffffff plain|Mineirão
1062|Atlético-MG|CAM|74|111111 ffffff stripes|Arena MRV
124|Fluminense|FLU|75|870a28 00613c stripes|Maracanã
120|Botafogo|BOT|75|111111 ffffff stripes|Estádio Nilton Santos
128|Santos|SAN|71|ffffff 111111 stripes|Vila Belmiro
133|Vasco da Gama|VAS|71|111111 ffffff sash|São Januário
118|Bahia|BAH|73|006cb5 ed3237 stripes|Arena Fonte Nova
136|Vitória|VIT|66|e2001a 111111 hoops|Barradão
134|Athletico Paranaense|CAP|69|c8102e 111111 sash|Arena da Baixada
147|Coritiba|CFC|65|ffffff 005f3c hoops|Couto Pereira
794|RB Bragantino|RBB|70|ffffff d2003c plain|Estádio Cícero de Souza Marques
7848|Mirassol|MIR|69|ffdd00 00753a plain|Estádio Maião
132|Chapecoense|CHA|62|00843d ffffff plain|Arena Condá
1198|Remo|REM|62|0b1f4b ffffff plain|Mangueirão`;

export const ARGENTINA = `
451|Boca Juniors|BOC|77|103f79 f3b229 hoops|La Bombonera
435|River Plate|RIV|78|ffffff eb192e sash|Monumental
436|Racing Club|RAC|74|6cace4 ffffff stripes|El Cilindro
453|Independiente|IND|71|e2001a ffffff plain|Libertadores de América
460|San Lorenzo|SLO|69|12284b d71920 stripes|Nuevo Gasómetro
445|Huracán|HUR|68|ffffff e2001a plain|Tomás Adolfo Ducó
437|Rosario Central|ROS|72|0a3d91 ffd400 stripes|Gigante de Arroyito
457|Newell's Old Boys|NOB|65|d71920 111111 halves|Coloso del Parque
450|Estudiantes L.P.|EST|72|e2001a ffffff stripes|Estadio UNO|Estudiantes
434|Gimnasia L.P.|GIM|65|ffffff 12284b hoops|Juan Carmelo Zerillo
456|Talleres Córdoba|TAL|68|12284b ffffff stripes|Mario Alberto Kempes
440|Belgrano Córdoba|BEL|66|4aa8e0 111111 plain|Gigante de Alberdi
446|Lanús|LAN|71|7a1232 ffffff plain|Ciudad de Lanús
449|Banfield|BAN|63|00843d ffffff stripes|Florencio Sola
438|Vélez Sarsfield|VEL|71|ffffff 0054a6 sash|José Amalfitani
458|Argentinos Juniors|ARG|70|e2001a ffffff sash|La Paternal
442|Defensa y Justicia|DYJ|66|ffdd00 00753a plain|Norberto Tomaghello
452|Tigre|TIG|65|123d8a d71920 hoops|José Dellagiovanna
441|Unión Santa Fe|UNI|65|e2001a ffffff stripes|15 de Abril
1064|Platense|PLA|64|ffffff 5c3a21 hoops|Ciudad de Vicente López
439|Godoy Cruz|GOD|63|0b4ea2 ffffff stripes|Feliciano Gambarte
473|Independiente Rivadavia|IRI|64|14235c ffffff plain|Bautista Gargantini
455|Atlético Tucumán|ATU|63|6cace4 ffffff stripes|Monumental José Fierro
478|Instituto Córdoba|INS|63|d71920 ffffff stripes|Monumental de Alta Córdoba
1065|Central Córdoba|CCO|63|111111 ffffff stripes|Madre de Ciudades
2432|Barracas Central|BAR|63|ffffff e2001a stripes|Estadio Barracas Central
474|Sarmiento Junín|SAR|61|00843d ffffff plain|Eva Perón
476|Deportivo Riestra|RIE|62|111111 ffffff plain|Guillermo Laza`;
